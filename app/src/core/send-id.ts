import { useRef } from 'react';

import { newId } from '@/platform/ids';

/** Gives each send a new id. Only the same content, sent again after a failure, keeps its id and so counts once. */
export function useSendId() {
  const unconfirmed = useRef<{ id: string; content: string }>(undefined);
  return async <Result>(content: object, send: (id: string) => Promise<Result>) => {
    const text = JSON.stringify(content);
    if (unconfirmed.current?.content !== text) unconfirmed.current = { id: newId(), content: text };
    const result = await send(unconfirmed.current.id);
    unconfirmed.current = undefined;
    return result;
  };
}
