import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { DetailedError, Upload } from 'tus-js-client';
import { v5 } from 'uuid';

import { ApiError, call, hasCode, limits, type StaffVideo } from '@/core/api';
import { setRead } from '@/core/queries';
import type { VideoFile } from '@/platform/video-file';

const chunkBytes = 8 << 20;
const sampleBytes = 32 << 10;
const stallMs = 60_000;
const retryMs = 2000;

interface Sending {
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
  onInterrupted: () => void;
}

/** The same file gets the same id, so choosing it again goes on with its upload, on any device. */
async function idOf(file: VideoFile, lessonId: string) {
  const length = Math.min(sampleBytes, file.size);
  let id = v5(String(file.size), lessonId);
  for (const share of [0, 0.25, 0.5, 0.75, 1]) {
    const start = Math.floor(share * (file.size - length));
    id = v5(await file.read(start, start + length), id);
  }
  return id;
}

function sendToLink(uploadUrl: string, file: VideoFile, { signal, onProgress }: Sending) {
  let watchdog: ReturnType<typeof setTimeout>;
  let stop: () => void;
  return new Promise((resolve, reject) => {
    const source = {
      size: file.size,
      slice: async (start: number, end: number) => ({ value: await file.slice(start, end), done: false }),
      close: () => undefined,
    };
    // The library's own reader would load a phone's whole file.
    const upload = new Upload(file, {
      uploadUrl,
      fileReader: { openFile: () => Promise.resolve(source) },
      chunkSize: chunkBytes,
      storeFingerprintForResuming: false,
      retryDelays: null,
      onProgress(sentBytes) {
        clearTimeout(watchdog);
        watchdog = setTimeout(stop, stallMs);
        onProgress(sentBytes);
      },
      onSuccess: resolve,
      onError(error) {
        const reply = error instanceof DetailedError ? error.originalResponse : null;
        reject(ApiError.fromReply(reply?.getStatus() ?? 0, reply?.getBody() ?? ''));
      },
    });
    stop = () => void upload.abort().then(() => reject(new ApiError({ code: 'unreachable' })));
    watchdog = setTimeout(stop, stallMs);
    signal.addEventListener('abort', stop);
    upload.start();
  }).finally(() => {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', stop);
  });
}

async function sendUntilDone(lessonId: string, file: VideoFile, sending: Sending) {
  const id = await idOf(file, lessonId);
  const name = [...file.name].slice(0, limits.NewVideo.name.max).join('');
  if (sending.signal.aborted) return;
  let status: StaffVideo | undefined = await call('startVideoUpload', {
    id: lessonId,
    body: { id, name, size: file.size },
  });
  // Whatever went wrong, the server knows what is left to do, and signs a new link for it.
  while (!sending.signal.aborted) {
    try {
      status ??= await call('getStaffVideo', { id: lessonId });
      if (sending.signal.aborted) return;
      setRead('getStaffVideo', { id: lessonId }, status);
      if (status.next?.id !== id || !status.next.uploadUrl) return;
      await sendToLink(status.next.uploadUrl, file, sending);
    } catch (error) {
      const isLessonGone = !status && hasCode(error, 'not_found');
      if (isLessonGone || hasCode(error, 'disk_full', 'too_large', 'forbidden', 'unauthorized')) throw error;
      // An answer, such as "this link has expired", is no interruption worth showing.
      if (!(error instanceof ApiError) || error.status === 0 || error.status >= 500) sending.onInterrupted();
      // A file that was moved or changed looks like a lost connection.
      await file.read(0, 1);
      await new Promise((resolve) => setTimeout(resolve, retryMs));
    }
    status = undefined;
  }
}

/** Sends a lesson's video over tus, through lost connections, expired links and restarts of the server. */
export async function sendVideo(lessonId: string, file: VideoFile, sending: Sending) {
  if (file.size === 0) throw new ApiError({ code: 'unreadable_video' });
  // A sleeping device sends nothing. Not every browser lets a page prevent that.
  await activateKeepAwakeAsync(lessonId).catch(() => undefined);
  try {
    await sendUntilDone(lessonId, file, sending);
  } finally {
    await deactivateKeepAwake(lessonId).catch(() => undefined);
  }
}
