import { choose } from './files.web';
import type * as native from './video-file';

export const pickVideo: typeof native.pickVideo = async () => {
  const [file] = await choose('video/*,.mkv,.mts,.m2ts', false);
  if (!file) return undefined;
  return {
    name: file.name,
    size: file.size,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    slice: (start, end) => Promise.resolve(file.slice(start, end)),
    release: () => undefined,
  };
};
