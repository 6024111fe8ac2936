import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Recruit } from '@/core/api';
import { queryFor } from '@/core/queries';

/** One page of one person's recruits. The leader's own have no `sponsorId`. */
interface Piece {
  sponsorId?: string;
  cursor?: string;
}

export type TreeRow =
  (Recruit & { isExpanded?: boolean }) | { id: string; depth: number; isLoading: boolean; loadMore: () => void };

/** The downline as far as it has been opened, flattened for a list. Nothing else is fetched. */
export function useTree() {
  const [pieces, setPieces] = useState<Piece[]>([{}]);
  const subscribed = useIsFocused();
  const results = useQueries({ queries: pieces.map((piece) => queryFor('listDownline', piece)), subscribed });
  // Someone who was moved can be in two pieces until both are fetched again.
  const seen = new Set<string>();

  function rowsUnder(sponsorId: string | undefined, depth: number): TreeRow[] {
    const pages = results.filter((_, index) => pieces[index]?.sponsorId === sponsorId);
    const rows = pages
      .flatMap((page) => page.data?.items ?? [])
      .filter(({ id }) => !seen.has(id) && seen.add(id))
      .flatMap((recruit) => {
        const isExpanded = pieces.some((piece) => piece.sponsorId === recruit.id);
        return [{ ...recruit, isExpanded }, ...(isExpanded ? rowsUnder(recruit.id, depth + 1) : [])];
      });
    const last = pages.at(-1);
    const cursor = last?.data?.nextCursor;
    if (!last || (last.data && !cursor)) return rows;
    const loadMore = () => (cursor ? setPieces([...pieces, { sponsorId, cursor }]) : void last.refetch());
    return [...rows, { id: `more/${sponsorId ?? ''}`, depth, isLoading: last.isLoading, loadMore }];
  }

  return {
    data: results[0]?.data && rowsUnder(undefined, 1),
    error: results.find((result) => result.error)?.error,
    refetch: () => Promise.all(results.map((result) => result.refetch())),
    toggle: (sponsorId: string) => {
      const others = pieces.filter((piece) => piece.sponsorId !== sponsorId);
      setPieces(others.length < pieces.length ? others : [...pieces, { sponsorId }]);
    },
  };
}
