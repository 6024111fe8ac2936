import { router, useUnstableGlobalHref } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { isOutdatedAtom } from '@/core/api/transport';
import { isLockedAtom } from '@/core/session/lock';
import { withdrawQuestion } from '@/ui/confirm';

import { LockScreen } from './lock-screen';
import { UpdateScreen } from './update-screen';

// A link or a push arrives together with the return that locks the app, and must land before the screens go.
const landingMs = 300;

/** Whether the screens are mounted. The router forgets them as they go, so the one in front is noted and opened again. */
function useScreensMounted(isClosed: boolean) {
  const href = useUnstableGlobalHref();
  const [areGone, setAreGone] = useState(isClosed);
  const [leftAt, setLeftAt] = useState<{ href: string }>();
  if (areGone && !isClosed) setAreGone(false);

  const leave = useEffectEvent(() => {
    setLeftAt({ href });
    setAreGone(true);
  });
  useEffect(() => {
    if (areGone || !isClosed) return;
    withdrawQuestion();
    const timer = setTimeout(leave, landingMs);
    return () => clearTimeout(timer);
  }, [isClosed, areGone]);

  // At once, so that a link or a push that comes later opens on top of it.
  useEffect(() => {
    if (leftAt) router.push(leftAt.href);
  }, [leftAt]);

  return !areGone;
}

/** Takes the app's place while it is locked or too old. */
export function PhoneGate({ children }: { children: ReactNode }) {
  const isLocked = useAtomValue(isLockedAtom);
  const isOutdated = useAtomValue(isOutdatedAtom);
  const isClosed = isLocked || isOutdated;
  const areMounted = useScreensMounted(isClosed);
  return (
    <>
      {areMounted && <View style={{ flex: 1, display: isClosed ? 'none' : 'flex' }}>{children}</View>}
      {isOutdated ? <UpdateScreen /> : isLocked && <LockScreen />}
    </>
  );
}
