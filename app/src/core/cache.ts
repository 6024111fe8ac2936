import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { watchConnection, watchForeground } from '@/platform/presence';
import { storage } from '@/platform/storage';

import { hasCode } from './api/errors';
import type { OperationId } from './api/transport';
import { privateKey } from './session/private-data';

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
];

/** What may be written to disk. Staff queues hold other people's data and stay in memory. */
const keptOnDisk: ReadonlySet<unknown> = new Set<OperationId>([
  ...impersonal,
  'getHome',
  'listTasks',
  'listNotifications',
  'listConversations',
  'getConversation',
  'listMessages',
]);

// Under the 24.8 days that a timer can count.
const keptForMs = 21 * 24 * 60 * 60 * 1000;

onlineManager.setEventListener(watchConnection);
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
    queries: { gcTime: keptForMs, retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** After a block or a report, screens out of view must not show the hidden thing once more from the cache. */
export const forgetOtherPeople = () =>
  queryClient.resetQueries({
    type: 'inactive',
    predicate: ({ queryKey }) => !impersonal.includes(queryKey[0] as OperationId),
  });

let closeCache: (() => void) | undefined;

/** Empties the cache, then fills it with what this account left on disk and keeps that current. */
export async function openCache(profileId: string | null) {
  closeCache?.();
  queryClient.clear();
  if (!profileId) return;

  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: privateKey(profileId, 'cache'),
    throttleTime: 300,
    // A write that was still waiting must not bring the cache back after sign-out.
    storage: { ...storage, setItem: async (key, value) => isOpen && storage.setItem(key, value) },
  });
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };
  await persistQueryClientRestore({ ...options, maxAge: keptForMs }).catch(() => undefined); // it discards a damaged cache
  // However recent the copy, a launch asks again: the person's status may have changed.
  void queryClient.invalidateQueries();
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, queryKey: [id, input] }) =>
        state.data !== undefined && keptOnDisk.has(id) && !(input as { q?: string }).q,
      shouldDehydrateMutation: () => false,
    },
  });
  closeCache = () => {
    isOpen = false;
    unsubscribe();
  };
}
