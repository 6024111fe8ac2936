import { atom, getDefaultStore } from 'jotai';

import { coverInAppSwitcher } from '@/platform/app-switcher';
import { watchForeground } from '@/platform/presence';
import { type Prompt, vault } from '@/platform/vault';

const awayMs = 5 * 60_000;
const store = getDefaultStore();

/** Whether the person has turned the lock on. */
export const hasLockAtom = atom(false);

/** While true, no screen of the account is rendered and no request is made for it. */
export const isLockedAtom = atom(false);

export async function setLock(hasLock: boolean, prompt: Prompt) {
  if (hasLock && !(await vault.canGuard())) return 'no_screen_lock';
  if (!(await vault.setGuarded(hasLock, prompt))) return 'refused';
  store.set(hasLockAtom, hasLock);
  return 'done';
}

store.sub(hasLockAtom, () => void coverInAppSwitcher(store.get(hasLockAtom)));

let leftAt: number | undefined;

watchForeground((isInFront) => {
  if (!isInFront) return void (leftAt ??= Date.now());
  const away = Date.now() - (leftAt ?? Date.now());
  leftAt = undefined;
  // A clock that was set back says nothing of the time away.
  if (store.get(hasLockAtom) && (away >= awayMs || away < 0)) store.set(isLockedAtom, true);
});
