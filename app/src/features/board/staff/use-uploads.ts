import { atom, getDefaultStore, useAtomValue } from 'jotai';

import { call, hasCode, limits, upload } from '@/core/api';
import { refreshScreen } from '@/core/queries';
import { accountAtom } from '@/core/session/session';
import { newId } from '@/platform/ids';
import type { LocalFile } from '@/platform/local-file';
import { guardAgainstClosing } from '@/platform/presence';

export interface Upload {
  /** Of the resource to come, so that a retry makes no twin. */
  id: string;
  folderId: string;
  title: string;
  file: LocalFile;
  /** Set once the bytes have arrived. */
  key?: string;
  percent: number;
  failure?: unknown;
  transfer: AbortController;
}

// Outside React, so that uploads go on and keep their Retry while staff look at another screen.
const store = getDefaultStore();
const uploadsAtom = atom<Upload[]>([]);
// One at a time, which keeps the files in the order that they were chosen in.
let queue = Promise.resolve();

const change = (id: string, changes: Partial<Upload>) =>
  store.set(uploadsAtom, (all) => all.map((one) => (one.id === id ? { ...one, ...changes } : one)));

export function dismiss({ id, transfer }: Upload) {
  transfer.abort();
  store.set(uploadsAtom, (all) => all.filter((one) => one.id !== id));
}

store.sub(accountAtom, () => store.get(uploadsAtom).forEach(dismiss));

async function send(one: Upload) {
  const { id, folderId, title, file } = one;
  const { signal } = one.transfer;
  const kind = file.contentType === 'application/pdf' ? 'pdf' : 'image';
  const onProgress = (done: number) => change(id, { percent: done * 100 });
  const key = one.key ?? (await upload(`board_${kind}`, file, { signal, onProgress }));
  if (signal.aborted) return;
  change(id, { key, percent: 100 });
  await call('createResource', { id: folderId, body: { id, kind, title, key } });
  await refreshScreen();
  dismiss(one);
}

export function retry(one: Upload) {
  change(one.id, { failure: undefined, percent: 0 });
  const allowClosing = guardAgainstClosing();
  queue = queue
    .then(() => (one.transfer.signal.aborted ? undefined : send(one)))
    // A refused key has been swept away, so the bytes must go again.
    .catch((failure: unknown) =>
      change(one.id, hasCode(failure, 'invalid') ? { failure, key: undefined } : { failure }),
    )
    .finally(allowClosing);
}

export function addUploads(folderId: string, files: { title: string; file: LocalFile }[]) {
  const added = files.map(({ title, file }) => ({
    id: newId(),
    folderId,
    title: Array.from(title.normalize('NFC')).slice(0, limits.NewResource.title.max).join(''),
    file,
    percent: 0,
    transfer: new AbortController(),
  }));
  store.set(uploadsAtom, (all) => [...all, ...added]);
  added.forEach(retry);
}

export const useUploads = (folderId: string) => useAtomValue(uploadsAtom).filter((one) => one.folderId === folderId);
