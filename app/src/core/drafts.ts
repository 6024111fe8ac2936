import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useState } from 'react';

import { storage } from '@/platform/storage';

import { privateKey } from './session/private-data';
import { accountAtom } from './session/session';

/**
 * Unsent work that survives leaving the screen, a restart and a change of language, until sign-out.
 * Without a name it lives in memory alone. `value` is undefined while there is no draft.
 */
export function useDraft<Value>(name: string | undefined) {
  const account = useAtomValue(accountAtom);
  const key = name && account ? privateKey(account, `draft/${name}`) : undefined;
  const [draft, setDraft] = useState<{ key: string | undefined; value: Value | undefined }>();

  useEffect(() => {
    if (!key) return;
    let isCurrent = true;
    void storage.getItem(key).then((saved) => {
      // Whatever was typed while the disk was being read wins.
      if (isCurrent && saved)
        setDraft((typed) => (typed?.key === key ? typed : { key, value: JSON.parse(saved) as Value }));
    });
    return () => void (isCurrent = false);
  }, [key]);

  useEffect(() => {
    if (key && draft?.key === key && draft.value !== undefined) void storage.setItem(key, JSON.stringify(draft.value));
  }, [key, draft]);

  const update = useCallback(
    (change: (current: Value | undefined) => Value) =>
      setDraft((current) => ({ key, value: change(current?.key === key ? current?.value : undefined) })),
    [key],
  );
  const forgetSaved = useCallback(() => {
    if (key) void storage.removeItem(key);
  }, [key]);
  const discard = useCallback(() => {
    setDraft({ key, value: undefined });
    forgetSaved();
  }, [key, forgetSaved]);

  return { value: draft?.key === key ? draft?.value : undefined, update, discard, forgetSaved };
}
