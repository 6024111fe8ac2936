import { useMemo, useState } from 'react';

import type { Post } from '@/core/api';
import { refreshScreen, useIsOnline, usePages, useRead } from '@/core/queries';

const pageSize = 20;
const pollMs = 20_000;

/**
 * The pinned posts and then the others, or the results of a search.
 * While the reader is down the list, newer posts are kept out of it and counted instead, so that nothing moves.
 */
export function useFeed(q: string | undefined) {
  const posts = usePages('listPosts', { q, limit: pageSize });
  const pinned = usePages('listPinnedPosts', { limit: 100 }, { enabled: !q });
  const latest = q ? undefined : posts.data?.[0]?.createdAt;
  const [isAtTop, setIsAtTop] = useState(true);
  const [seen, setSeen] = useState({ latest, shownUpTo: latest });
  if (seen.latest !== latest) setSeen({ latest, shownUpTo: isAtTop ? latest : (seen.shownUpTo ?? latest) });
  const { shownUpTo } = seen;

  const isWatching = useIsOnline() && !q && posts.data !== undefined;
  const news = useRead('countNewPosts', { after: shownUpTo }, { enabled: isWatching, refetchInterval: pollMs });
  // The pinned posts come first, so the list waits for them rather than be pushed down.
  const isReady = pinned.data !== undefined || pinned.error !== null;

  const items = useMemo(() => {
    if (q || !posts.data) return posts.data;
    if (!isReady) return undefined;
    const first = pinned.data ?? [];
    const others = posts.data.filter((post) => !first.some(({ id }) => id === post.id));
    const isDue = (post: Post) => !shownUpTo || Date.parse(post.createdAt) <= Date.parse(shownUpTo);
    return [...first, ...others].filter(isDue);
  }, [q, posts.data, pinned.data, isReady, shownUpTo]);

  return {
    pages: { ...posts, data: items },
    newCount: isWatching ? (news.data?.count ?? 0) : 0,
    setIsAtTop,
    /** Takes in the newer posts. The caller scrolls to the top. */
    catchUp: () => {
      setIsAtTop(true);
      setSeen({ latest, shownUpTo: latest });
      void refreshScreen();
    },
  };
}
