import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { privateKey, privateStorage } from './session/private-data';

// Under the 24.8 days that a timer can count.
export const keptForMs = 21 * 24 * 60 * 60 * 1000;

// Android's storage cannot read a row above 2 MB, and holds 6 MB in all, drafts included. Sealing adds a third.
export const maxRowBytes = 500_000;
export const maxBytes = 3_000_000;
export const maxRows = 500;

const version = Constants.expoConfig?.version;

interface Row {
  version: string | undefined;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

const sizeOf = (text: string) => new TextEncoder().encode(text).length;

/** A read as text, with as many of its pages as may be kept and fit in a row. */
function serialise({ queryKey, state }: Query, pages: number) {
  const paged = queryKey[2] === 'pages' ? (state.data as InfiniteData<unknown> | undefined) : undefined;
  if (state.data === undefined) return undefined;
  for (let count = Math.min(pages, paged?.pages.length ?? 1); count > 0; count--) {
    const data = paged
      ? { pages: paged.pages.slice(0, count), pageParams: paged.pageParams.slice(0, count) }
      : state.data;
    const text = JSON.stringify({ version, queryKey, data, updatedAt: state.dataUpdatedAt } satisfies Row);
    if (sizeOf(text) <= maxRowBytes) return text;
  }
  return undefined;
}

/** Mirrors an account's reads on disk, one row each. Past the limits, those read longest ago leave first. */
export function keepOnDisk(client: QueryClient, profileId: string, pagesKept: (key: QueryKey) => number) {
  const prefix = privateKey(profileId, 'read/');
  const rows = new Map<string, { size: number; updatedAt: number }>();
  const changed = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  let isStopped = false;

  function drop(key: string) {
    rows.delete(key);
    void privateStorage.remove(key);
  }

  // Without the profile, no screen opens.
  const track = (key: string, text: string, queryKey: QueryKey, updatedAt: number) =>
    rows.set(key, { size: sizeOf(text), updatedAt: queryKey[0] === 'getMe' ? Infinity : updatedAt });

  function trim() {
    let total = 0;
    const newestFirst = [...rows].sort(([, a], [, b]) => b.updatedAt - a.updatedAt);
    for (const [index, [key, { size }]] of newestFirst.entries())
      if ((total += size) > maxBytes || index >= maxRows) drop(key);
  }

  function flush() {
    timer = undefined;
    const texts = new Map<string, string>();
    for (const query of changed) {
      const key = prefix + query.queryHash;
      const text = client.getQueryCache().get(query.queryHash) && serialise(query, pagesKept(query.queryKey));
      if (text) {
        texts.set(key, text);
        track(key, text, query.queryKey, query.state.dataUpdatedAt);
      } else if (rows.has(key)) drop(key);
    }
    changed.clear();
    trim();
    for (const [key, text] of texts) if (rows.has(key)) void privateStorage.write(key, text);
  }

  async function restore() {
    const saved = await privateStorage.readAll(prefix);
    if (isStopped) return;
    for (const [key, text] of saved) {
      const row = text ? (JSON.parse(text) as Row) : undefined;
      if (text && row && row.version === version && Date.now() - row.updatedAt < keptForMs) {
        track(key, text, row.queryKey, row.updatedAt);
        client.setQueryData(row.queryKey, row.data, { updatedAt: row.updatedAt });
      } else drop(key);
    }
    unsubscribe = client.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      const isNews =
        event.type === 'removed' || (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
      if (!isNews || pagesKept(query.queryKey) === 0) return;
      changed.add(query);
      // Without delay: the app may be closed right after a read.
      timer ??= setTimeout(flush);
    });
  }

  return {
    restored: restore(),
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe?.();
    },
  };
}
