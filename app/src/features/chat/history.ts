import type { Output } from '@/core/api';

/** A run of a conversation's messages without a gap, newest first. */
export type History = Output<'listMessages'>;

/** Puts the newest page before what is shown. When they don't meet, the older part goes, to be loaded again. */
export function withNewest(shown: History | undefined, newest: History): History {
  const oldestFresh = newest.items.at(-1)?.position ?? 0;
  if (!shown || !newest.nextCursor || (shown.items[0]?.position ?? 0) < oldestFresh - 1) return newest;
  const older = shown.items.filter((message) => message.position < oldestFresh);
  return older.length > 0 ? { items: [...newest.items, ...older], nextCursor: shown.nextCursor } : newest;
}

/** Adds the page that `cursor` gave, unless the history has moved on meanwhile. */
export const withOlder = (shown: History, cursor: string, page: History): History =>
  shown.nextCursor === cursor ? { items: [...shown.items, ...page.items], nextCursor: page.nextCursor } : shown;
