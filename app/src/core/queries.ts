import { onlineManager, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';

import { showToast } from '@/ui/toast';

import { call, type Input, type OperationId, type Output } from './api';
import { queryClient } from './cache';
import { describeError } from './i18n/errors';

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
}

interface Until<Data> {
  /** Stops asking once an answer passes this. */
  until?: (data: Data) => boolean;
}

export const queryFor = <Id extends OperationId>(id: Id, input: Input<Id>) => ({
  queryKey: [id, input] as const,
  queryFn: () => call(id, input),
});

/** Reads for a screen: the cache shows at once, and is brought up to date whenever the screen comes into view. */
export function useRead<Id extends OperationId>(
  id: Id,
  input: Input<Id>,
  { until, enabled = true, ...options }: ReadOptions & Until<Output<Id>> = {},
) {
  return useQuery({
    ...queryFor(id, input),
    ...options,
    enabled: ({ state: { data } }) => enabled && !(data && until?.(data)),
    subscribed: useIsFocused(),
  });
}

type ListId = { [Id in OperationId]: 'cursor' extends keyof Input<Id> ? Id : never }[OperationId];
type ItemOf<Id extends ListId> = Output<Id> extends { items: (infer Item)[] } ? Item : never;

/** Like `useRead`, for a list that comes in pages. */
export function usePages<Id extends ListId>(id: Id, input: Input<Id>, options: ReadOptions = {}) {
  const query = useInfiniteQuery({
    queryKey: [id, input, 'pages'],
    queryFn: async ({ pageParam }) =>
      (await call(id, { ...input, cursor: pageParam || undefined })) as { items: ItemOf<Id>[]; nextCursor?: string },
    // Not undefined, which would come back from the disk as null.
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    ...options,
    subscribed: useIsFocused(),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    data: items,
    error: query.error,
    refetch: query.refetch,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

/** Fetches what is on screen again. Other screens do so when they come into view. */
export const refreshScreen = () => queryClient.invalidateQueries();

/** Puts a write's answer where a read would have. */
export const setRead = <Id extends OperationId>(id: Id, input: Input<Id>, data: Output<Id>) =>
  void queryClient.setQueryData<unknown>([id, input], data);

/** A write outside a form. It shows a failure as a toast, and refreshes the screen either way. */
export function useWrite<Variables = void, Result = unknown>(
  write: (variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
) {
  return useMutation({
    mutationFn: write,
    onSuccess,
    onError: (error) => showToast(describeError(error), 'danger'),
    onSettled: (_, error) => (error ? void refreshScreen() : refreshScreen()),
  });
}

const subscribeToConnection = (listener: () => void) => onlineManager.subscribe(listener);

export const useIsOnline = () => useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
