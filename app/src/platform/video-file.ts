import { File, FileMode } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** A video on this device, which is only ever read a piece at a time. */
export interface VideoFile {
  name: string;
  size: number;
  read: (start: number, end: number) => Promise<Uint8Array>;
  /** The same bytes, as the body of a request. */
  slice: (start: number, end: number) => Promise<Blob | Uint8Array>;
  /** Erases the picker's copy. */
  release: () => void;
}

export async function pickVideo(): Promise<VideoFile | undefined> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'videos', shouldDownloadFromNetwork: true })).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  // Not file.slice, which reads the whole file first.
  async function read(start: number, end: number) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return await handle.readBytes(end - start);
    } finally {
      handle.close();
    }
  }
  const release = () => void (file.uri.includes('/ImagePicker/') && file.exists && file.delete());
  return { name: asset.fileName ?? file.name, size: file.size, read, slice: read, release };
}
