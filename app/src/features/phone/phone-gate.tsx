import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { isOutdatedAtom } from '@/core/api/transport';
import { isLockedAtom } from '@/core/session/lock';

import { LockScreen } from './lock-screen';
import { UpdateScreen } from './update-screen';

/** Takes the app's place while it is locked or too old. No screen stays mounted, so none shows or fetches. */
export function PhoneGate({ children }: { children: ReactNode }) {
  const isLocked = useAtomValue(isLockedAtom);
  const isOutdated = useAtomValue(isOutdatedAtom);
  if (isOutdated) return <UpdateScreen />;
  return isLocked ? <LockScreen /> : children;
}
