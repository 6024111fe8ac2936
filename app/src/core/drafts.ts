import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useRef, useState } from 'react';

import { forgetDroppedPhotos } from '@/platform/files';

import { privateKey, privateStorage } from './session/private-data';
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
    void privateStorage.read(key).then((text) => {
      // Whatever was typed while the disk was being read wins.
      if (isCurrent && text)
        setDraft((typed) => (typed?.key === key ? typed : { key, value: JSON.parse(text) as Value }));
    });
    return () => void (isCurrent = false);
  }, [key]);

  const saved = useRef({ key, text: '' });
  const save = useCallback(
    (text: string) => {
      if (!key) return;
      void (text ? privateStorage.write(key, text) : privateStorage.remove(key));
      if (saved.current.key === key) forgetDroppedPhotos(saved.current.text, text);
      saved.current = { key, text };
    },
    [key],
  );

  useEffect(() => {
    if (draft?.key === key && draft?.value !== undefined) save(JSON.stringify(draft.value));
  }, [key, draft, save]);

  const update = useCallback(
    (change: (current: Value | undefined) => Value) =>
      setDraft((current) => ({ key, value: change(current?.key === key ? current?.value : undefined) })),
    [key],
  );
  const forgetSaved = useCallback(() => save(''), [save]);
  const discard = useCallback(() => {
    setDraft({ key, value: undefined });
    forgetSaved();
  }, [key, forgetSaved]);

  return { value: draft?.key === key ? draft?.value : undefined, update, discard, forgetSaved };
}
