// A lesson's video as end-to-end tests and the benchmark upload it.
import { randomUUID } from 'node:crypto';
import type { ReadStream } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { Upload } from 'tus-js-client';
import type { Api } from './api.ts';

/** Announces a file and gives its tus link. */
export async function startVideo(staff: Api, id: string, name: string, size: number) {
  const { next } = await staff.call('startVideoUpload', { id, body: { id: randomUUID(), name, size } });
  return next?.uploadUrl ?? '';
}

/** Sends whatever the server lacks, with the protocol's reference client as it comes. */
export const sendVideo = (uploadUrl: string, content: Buffer | ReadStream) =>
  new Promise((onSuccess, onError) => new Upload(content, { uploadUrl, onSuccess, onError }).start());

export async function videoWhenReady(staff: Api, id: string) {
  for (; ; await sleep(100)) {
    const { current, next } = await staff.call('getStaffVideo', { id });
    if (current && !next) return current;
    if (next?.state !== 'waiting' && next?.state !== 'processing')
      throw new Error(`The video is not being prepared: ${next?.failure ?? next?.state}`);
  }
}

export async function addVideo(staff: Api, id: string, { name, buffer }: { name: string; buffer: Buffer }) {
  await sendVideo(await startVideo(staff, id, name, buffer.length), buffer);
  return videoWhenReady(staff, id);
}

/** The header of an MP4 box that players skip, for making a video as large as a test needs. */
export function paddingHeader(boxBytes: number) {
  const header = Buffer.from('....free');
  header.writeUInt32BE(boxBytes);
  return header;
}
