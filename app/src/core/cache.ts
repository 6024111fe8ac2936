import { focusManager, hashKey, type Query, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { watchForeground } from '@/platform/presence';

import { hasCode } from './api/errors';
import type { OperationId } from './api/transport';
import { keepOnDisk, keptForMs } from './disk-cache';

/** Reads that hold nothing that another member wrote. */
const impersonal: OperationId[] = [
  'getMe',
  'getTeam',
  'getTeamTexts',
  'getBadges',
  'listCourses',
  'getCourse',
  'getLesson',
  'getCertificate',
  'listCertificates',
  'listLevels',
  'listGoals',
  'listContacts',
  'listDueContacts',
  'listEvents',
  'getEvent',
  'listFolders',
  'getFolder',
  'listResources',
];

/** What may be written to disk. Staff queues and leaders' notes hold other people's data, and stay in memory. */
const keptOnDisk: ReadonlySet<unknown> = new Set<OperationId>([
  ...impersonal,
  'getHome',
  'listTasks',
  'listNotifications',
  'listConversations',
  'getConversation',
  'listMessages',
  'listPosts',
  'listPinnedPosts',
  'getMyTeam',
  'listAttention',
  'listDownline',
  'listRecommendations',
]);

/** How many pages of a read go to disk. */
function pagesKept([id, input]: QueryKey) {
  if (!keptOnDisk.has(id) || (input as { q?: string }).q) return 0;
  return id === 'listPosts' ? 1 : 10;
}

// Yesterday's answer must still open today without a connection, so the date is no part of a read's identity.
const hashWithoutToday = ([id, input, ...rest]: QueryKey) =>
  hashKey([id, { ...(input as object), today: undefined }, ...rest]);

focusManager.setEventListener(watchForeground);

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What the server now withholds must not stay readable from the cache.
      if (hasCode(error, 'not_found', 'forbidden')) query.setState({ data: undefined });
      // The person's status or role has changed.
      if (hasCode(error, 'forbidden')) void queryClient.invalidateQueries({ queryKey: ['getMe'] });
    },
  }),
  defaultOptions: {
    // A failure shows its Retry at once, and a send is never queued for later.
    queries: {
      queryKeyHashFn: hashWithoutToday,
      gcTime: keptForMs,
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
    },
    mutations: { networkMode: 'always' },
  },
});

export const showsOtherPeople = ({ queryKey }: Query) => !impersonal.includes(queryKey[0] as OperationId);

export const forgetOtherPeople = () => queryClient.resetQueries({ type: 'inactive', predicate: showsOtherPeople });

let closeCache: (() => void) | undefined;

/** Empties the cache, then fills it with what this account left on disk and keeps that current. */
export async function openCache(profileId: string | null) {
  closeCache?.();
  queryClient.clear();
  if (!profileId) return;
  const disk = keepOnDisk(queryClient, profileId, pagesKept);
  closeCache = disk.stop;
  await disk.restored;
  // However recent the copy, a launch asks again: the person's status may have changed.
  void queryClient.invalidateQueries();
}
