import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';

import { call, type Message } from '@/core/api';
import { useDraft } from '@/core/drafts';
import { catchUp } from '@/core/live';
import { newId } from '@/platform/ids';

interface Written {
  id: string;
  text: string;
  createdAt: string;
}

export interface Outgoing extends Written {
  state: 'sending' | 'sent' | 'failed';
  error: unknown;
}

const stateOf = { idle: 'sending', pending: 'sending', success: 'sent', error: 'failed' } as const;

/** What was written and is not in the thread yet. It is sent in order, and kept on disk until the thread shows it. */
export function useOutbox(conversationId: string, thread: Message[] | undefined) {
  const { value: written = [], update } = useDraft<Written[]>(`outbox/${conversationId}`);
  const mutationKey = ['sendMessage', conversationId];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: conversationId },
    mutationFn: ({ id, text }: Written) => call('sendMessage', { id: conversationId, body: { id, text } }),
    onSettled: () => void catchUp(),
  });
  const attempts = useMutationState({ filters: { mutationKey } });
  const waiting = written.filter(({ id }) => !thread?.some((message) => message.id === id));
  const hasArrivals = waiting.length < written.length;

  useEffect(() => {
    if (hasArrivals) update((all = []) => all.filter(({ id }) => !thread?.some((message) => message.id === id)));
  }, [hasArrivals, thread, update]);

  const discard = (id: string) => update((all = []) => all.filter((message) => message.id !== id));

  return {
    items: waiting.map((message): Outgoing => {
      const attempt = attempts.findLast(({ variables }) => (variables as Written | undefined)?.id === message.id);
      // Without an attempt it dates from before a restart.
      return { ...message, state: attempt ? stateOf[attempt.status] : 'failed', error: attempt?.error };
    }),
    send: (text: string) => {
      const message = { id: newId(), text, createdAt: new Date().toISOString() };
      mutate(message);
      update((all = []) => [...all, message]);
    },
    // A message that had arrived long ago is not on the newest page, so the thread would never show it.
    retry: (message: Written) => mutate(message, { onSuccess: () => void catchUp().then(() => discard(message.id)) }),
    discard,
  };
}
