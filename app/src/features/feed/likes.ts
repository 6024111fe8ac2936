import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { call, type Post } from '@/core/api';
import { queryClient } from '@/core/cache';
import { describeError } from '@/core/i18n';
import { showToast } from '@/ui/toast';

const store = getDefaultStore();
/** The last tap on each post whose request is under way. It shows in place of what the cache says. */
const wishesAtom = atom<Partial<Record<string, boolean>>>({});
const setWish = (id: string, liked: boolean | undefined) =>
  store.set(wishesAtom, (wishes) => ({ ...wishes, [id]: liked }));

const readsOfPosts: QueryFilters = {
  predicate: ({ queryKey }) => ['listPosts', 'listPinnedPosts', 'getPost'].includes(String(queryKey[0])),
};

const withLike = (post: Post, liked: boolean): Post =>
  post.liked === liked ? post : { ...post, liked, likeCount: post.likeCount + (liked ? 1 : -1) };

function remember(id: string, liked: boolean) {
  const change = (post: Post) => (post.id === id ? withLike(post, liked) : post);
  queryClient.setQueriesData<Post | InfiniteData<{ items: Post[] }>>(readsOfPosts, (data) =>
    data && 'pages' in data
      ? { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(change) })) }
      : data && change(data),
  );
  // A read that began before the like would bring the old state back.
  void queryClient.refetchQueries({ ...readsOfPosts, fetchStatus: 'fetching' });
}

/** Taps during a request are collapsed: one more request follows only if they ended on the other state. */
async function setLike(id: string, liked: boolean) {
  const wish = () => store.get(wishesAtom)[id];
  const isUnderWay = wish() !== undefined;
  setWish(id, liked);
  if (isUnderWay) return;
  try {
    for (let sent: boolean | undefined; sent !== wish();) {
      sent = Boolean(wish());
      await call(sent ? 'likePost' : 'unlikePost', { id });
      remember(id, sent);
      // The cache tells its readers on a timer. Dropping the wish before that would flash the old state.
      await new Promise((resolve) => setTimeout(resolve));
    }
  } catch (error) {
    showToast(describeError(error), 'danger');
  }
  setWish(id, undefined);
}

export function useLike(post: Post) {
  const wish = useAtomValue(useMemo(() => atom((get) => get(wishesAtom)[post.id]), [post.id]));
  const { liked, likeCount } = withLike(post, wish ?? post.liked);
  return { liked, likeCount, toggle: () => void setLike(post.id, !liked) };
}
