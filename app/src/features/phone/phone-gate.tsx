import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { isOutdatedAtom } from '@/core/api/transport';
import { isLockedAtom } from '@/core/session/lock';
import { withdrawQuestion } from '@/ui/confirm';
import { IsCoveredContext } from '@/ui/cover';

import { LockScreen } from './lock-screen';
import { UpdateScreen } from './update-screen';

/** Takes the app's place while it is locked or too old. Screens that were open wait behind it, as they were left. */
export function PhoneGate({ children }: { children: ReactNode }) {
  const isLocked = useAtomValue(isLockedAtom);
  const isOutdated = useAtomValue(isOutdatedAtom);
  const isClosed = isLocked || isOutdated;
  const [wasOpen, setWasOpen] = useState(false);
  if (!isClosed && !wasOpen) setWasOpen(true);

  useEffect(() => {
    if (!isClosed) return;
    withdrawQuestion();
    Keyboard.dismiss();
  }, [isClosed]);

  return (
    <>
      {wasOpen && (
        <View style={{ flex: 1, display: isClosed ? 'none' : 'flex' }}>
          <IsCoveredContext value={isClosed}>{children}</IsCoveredContext>
        </View>
      )}
      {isOutdated ? <UpdateScreen /> : isLocked && <LockScreen />}
    </>
  );
}
