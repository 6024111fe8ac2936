import type { OperationId } from '../api';
import { queryClient } from '../cache';

export const threadReads: OperationId[] = ['getConversation', 'listMessages'];
export const messageReads: OperationId[] = ['getBadges', 'listConversations'];
/** With the screens that a notification can be about, since its reader may be waiting on one. */
export const notificationReads: OperationId[] = [
  'getBadges',
  'listNotifications',
  'getHome',
  'listTasks',
  'getLesson',
  'getCourse',
  'listRecommendations',
  'getPost',
  'listComments',
  'getEvent',
  'getMyTeam',
  'listAttention',
  'listApplicants',
  'listSubmissions',
  'listCases',
];

const stale = new Set<unknown>();
let running: Promise<void> | undefined;

async function fetchStale() {
  while (stale.size > 0) {
    const reads = new Set(stale);
    stale.clear();
    const filter = { predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => reads.has(queryKey[0]) };
    // A reply that is already on its way may be older than the news.
    await queryClient.cancelQueries(filter);
    await queryClient.invalidateQueries(filter);
  }
  running = undefined;
}

/** The one way that news arrives, after an event, a reconnection or a poll. A burst costs two rounds of requests. */
export function catchUp(reads = [...threadReads, ...messageReads, ...notificationReads]) {
  for (const read of reads) stale.add(read);
  return (running ??= fetchStale());
}
