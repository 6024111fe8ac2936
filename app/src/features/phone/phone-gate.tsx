import { router, useUnstableGlobalHref } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { isOutdatedAtom } from '@/core/api/transport';
import { isLockedAtom } from '@/core/session/lock';
import { accountAtom } from '@/core/session/session';

import { LockScreen } from './lock-screen';
import { UpdateScreen } from './update-screen';

// A link or a push arrives together with the return that locks the app, and must land before the screens go.
const landingMs = 300;

/** Whether the screens are mounted. The router forgets them as they go, so the one in front is noted and opened again. */
function useScreensMounted(isClosed: boolean) {
  const account = useAtomValue(accountAtom);
  const href = useUnstableGlobalHref();
  const [areGone, setAreGone] = useState(isClosed);
  const left = useRef<{ account: string | null; href: string }>(undefined);
  if (areGone && !isClosed) setAreGone(false);

  const leave = useEffectEvent(() => {
    left.current = { account, href };
    setAreGone(true);
  });
  const comeBack = useEffectEvent(() => {
    // Anywhere but at the start, a link has led there meanwhile.
    if (left.current?.account === account && href === '/') router.navigate(left.current.href);
    left.current = undefined;
  });

  useEffect(() => {
    if (areGone) return;
    if (!isClosed) return comeBack();
    const timer = setTimeout(leave, landingMs);
    return () => clearTimeout(timer);
  }, [isClosed, areGone]);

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
