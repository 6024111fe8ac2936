import { pickPhotos, putFile } from '@/platform/files';
import type { LocalFile, Transfer } from '@/platform/local-file';

import { checkConnection } from '../connection';
import { call } from './call';
import { ApiError } from './errors';
import type { UploadInput } from './types.gen';

/** Sends a file through a signed link, and gives the key to attach it by. */
export async function upload(purpose: UploadInput['purpose'], file: LocalFile, transfer: Transfer = {}) {
  const { key, url } = await call('presignUpload', {
    body: { purpose, contentType: file.contentType, size: file.size },
  });
  const reply = await putFile(url, file, transfer).catch(() => {
    checkConnection();
    throw new ApiError({ code: 'unreachable' });
  });
  if (reply.status >= 300) throw ApiError.fromReply(reply.status, reply.body);
  return key;
}

export const choosePhotos = (limit: number) =>
  pickPhotos(limit).catch(() => {
    throw new ApiError({ code: 'unreadable_photo' });
  });
