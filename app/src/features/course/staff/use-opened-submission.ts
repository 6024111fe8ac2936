import { useState } from 'react';

import type { Submission } from '@/core/api';

const answerOf = ({ id, revision }: Submission) => `${id}/${revision}`;

/**
 * The submission being graded, which each decision replaces with the next in the queue.
 * It is a copy, so that a refreshed queue never swaps the work under a decision about to be sent.
 */
export function useOpenedSubmission(queue: Submission[] | undefined, opensFirst: boolean) {
  const [opened, setOpened] = useState<Submission>();
  // The queue still lists these until it is fetched again.
  const [decided, setDecided] = useState<string[]>([]);
  const waiting = queue?.filter((submission) => !decided.includes(answerOf(submission))) ?? [];
  if (opensFirst && !opened && waiting[0]) setOpened(waiting[0]);

  /** Moves on from an answer, to the member's newer one if there is one. */
  function settle(submission: Submission, newer?: Submission) {
    const place = waiting.findIndex(({ id }) => id === submission.id);
    const next = newer ?? waiting[place + 1] ?? waiting.find(({ id }) => id !== submission.id);
    setDecided((others) => [...others, answerOf(submission)]);
    setOpened((current) => (current?.id === submission.id ? next : current));
  }

  return { opened, open: setOpened, close: () => setOpened(undefined), settle };
}
