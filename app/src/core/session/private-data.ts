import { forgetDocuments } from '@/platform/documents';
import { forgetPickedFiles } from '@/platform/files';
import { forgetPictures } from '@/platform/picture';
import { storage } from '@/platform/storage';

/** The storage key of something that belongs to one account, and goes when it signs out. */
export const privateKey = (profileId: string, name: string) => `private/${profileId}/${name}`;

/** Erases what anyone but this account left on the device. */
export async function forgetOthers(profileId: string | null) {
  const isOwn = (key: string) => profileId !== null && key.startsWith(privateKey(profileId, ''));
  const keys = (await storage.keys()).filter((key) => key.startsWith('private/') && !isOwn(key));
  if (keys.length === 0) return;
  // The keys go last, so that a wipe that was cut short is finished at the next launch.
  await forgetPictures();
  forgetPickedFiles();
  forgetDocuments();
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
