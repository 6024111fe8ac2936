import { atom, getDefaultStore, useAtomValue } from 'jotai';

import { accountAtom } from '@/core/session/session';
import { guardAgainstClosing } from '@/platform/presence';
import { pickVideo } from '@/platform/video-file';

export interface Transfer {
  name: string;
  size: number;
  sentBytes: number;
  isInterrupted: boolean;
}

interface Upload {
  transfer?: Transfer;
  error?: unknown;
  controller?: AbortController;
}

const store = getDefaultStore();
/** By lesson. It lives outside any screen, so that staff can go on working meanwhile. */
const uploadsAtom = atom<Record<string, Upload>>({});
const setUpload = (lessonId: string, upload: Upload) =>
  store.set(uploadsAtom, (all) => ({ ...all, [lessonId]: upload }));

function stop(lessonId: string) {
  store.get(uploadsAtom)[lessonId]?.controller?.abort();
  setUpload(lessonId, {});
}

store.sub(accountAtom, () => Object.keys(store.get(uploadsAtom)).forEach(stop));

async function chooseAndSend(lessonId: string) {
  const file = await pickVideo().catch((error: unknown) => setUpload(lessonId, { error }));
  if (!file) return;
  stop(lessonId);
  const controller = new AbortController();
  const { signal } = controller;
  const publish = (upload: Upload) => !signal.aborted && setUpload(lessonId, upload);
  let transfer: Transfer = { name: file.name, size: file.size, sentBytes: 0, isInterrupted: false };
  const report = (change: Partial<Transfer>) =>
    publish({ controller, transfer: (transfer = { ...transfer, ...change }) });
  report({});
  const allowClosing = guardAgainstClosing();
  try {
    const { sendVideo } = await import('./send-video');
    await sendVideo(lessonId, file, {
      signal,
      onProgress: (sentBytes) => report({ sentBytes, isInterrupted: false }),
      onInterrupted: () => report({ isInterrupted: true }),
    });
    publish({});
  } catch (error) {
    publish({ error });
  } finally {
    allowClosing();
    file.release();
  }
}

/** This device's upload of a lesson's video. */
export function useVideoUpload(lessonId: string) {
  const { transfer, error } = useAtomValue(uploadsAtom)[lessonId] ?? {};
  return { transfer, error, start: () => void chooseAndSend(lessonId), stop: () => stop(lessonId) };
}
