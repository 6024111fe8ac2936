import { focusManager, useMutation } from '@tanstack/react-query';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { call } from '@/core/api';
import { catchUp, watchChannel } from '@/core/live';
import { useRead } from '@/core/queries';
import { useIsCovered } from '@/ui/cover';

import { type History, withNewest, withOlder } from './history';

/** A conversation's messages, kept current. Only the newest page is fetched again, however far one has scrolled. */
export function useThread(id: string) {
  useFocusEffect(useCallback(() => watchChannel(`conv:${id}`), [id]));
  const newest = useRead('listMessages', { id });
  const [merged, setMerged] = useState<{ from?: History; history?: History }>({});
  if (newest.data !== merged.from)
    setMerged({ from: newest.data, history: newest.data && withNewest(merged.history, newest.data) });

  const change = (update: (history: History) => History) =>
    setMerged(({ from, history }) => ({ from, history: history && update(history) }));
  const older = useMutation({
    mutationFn: (cursor: string) => call('listMessages', { id, cursor }),
    onSuccess: (page, cursor) => change((history) => withOlder(history, cursor, page)),
  });
  const cursor = merged.history?.nextCursor;

  return {
    data: merged.history?.items,
    error: newest.error,
    refetch: newest.refetch,
    older: cursor
      ? { isLoading: older.isPending, load: () => void (older.isPending || older.mutate(cursor)) }
      : undefined,
    forget: (messageId: string) =>
      change((history) => ({ ...history, items: history.items.filter((message) => message.id !== messageId) })),
  };
}

const subscribeToForeground = (listener: () => void) => focusManager.subscribe(listener);

/** Marks messages read up to a position, but only while the thread is in front of the reader. */
export function useReadMarks(id: string, upTo: number | undefined, retryKey: unknown) {
  const isInFront = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const isCovered = useIsCovered();
  const isInView = useIsFocused() && isInFront && !isCovered;
  useEffect(() => {
    if (!isInView || !upTo) return;
    call('readMessages', { id, body: { upTo } }).then(
      () => catchUp(),
      () => undefined, // the next catch-up changes retryKey
    );
  }, [id, upTo, isInView, retryKey]);
}
