import { forgetPickedFiles } from '@/platform/files';
import { forgetPictures } from '@/platform/picture';
import { storage } from '@/platform/storage';

/** The storage key of something that belongs to one account, and goes when it signs out. */
export const privateKey = (profileId: string, name: string) => `private/${profileId}/${name}`;

export async function forgetPrivateData(profileId: string) {
  const keys = (await storage.keys()).filter((key) => key.startsWith(privateKey(profileId, '')));
  await Promise.all([...keys.map((key) => storage.removeItem(key)), forgetPictures()]);
  forgetPickedFiles();
}
