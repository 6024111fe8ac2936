import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { fitPhoto, type LocalFile, photoQuality, type Transfer } from './local-file';

// Not the cache folder, which the system may empty while a draft still needs its pictures.
const draftFolder = () => new Directory(Paths.document, 'draft-photos');
// The picker keeps copies of the originals in a cache folder of its own.
const pickerFolder = () => new Directory(Paths.cache, 'ImagePicker');

function erase(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** Lets the person choose photos, and gives them back as small upright JPEGs. Rejects if one cannot be read. */
export async function pickPhotos(limit: number): Promise<LocalFile[]> {
  const picked = await launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit });
  const photos: LocalFile[] = [];
  for (const asset of (picked.assets ?? []).slice(0, limit)) photos.push(await shrink(asset.uri));
  return photos;
}

// Always converted, since the picker can label HEIC bytes as JPEG.
async function shrink(uri: string): Promise<LocalFile> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const resized = await ImageManipulator.manipulate(original).resize(fitPhoto(original)).renderAsync();
  // JPEG has no transparency and would turn it black, so such formats stay PNG for the server to flatten.
  const format = /\.(png|webp|gif)$/i.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG;
  const file = new File((await resized.saveAsync({ format, compress: photoQuality })).uri);
  draftFolder().create({ idempotent: true });
  await file.move(draftFolder());
  if (uri.includes('/ImagePicker/')) erase(new File(uri));
  return { uri: file.uri, size: file.size, contentType: `image/${format}` };
}

/** Where a file is now: iOS can move the app's folders when it updates the app. */
export const currentUri = ({ uri }: LocalFile) =>
  uri.includes('/draft-photos/') ? new File(draftFolder(), Paths.basename(uri)).uri : uri;

/** Sends a file from disk without holding it in memory. */
export const putFile = (url: string, file: LocalFile, transfer: Transfer): Promise<{ status: number; body: string }> =>
  new File(currentUri(file)).upload(url, {
    // In the background, iOS waits for a lost network instead of failing.
    sessionType: 'foreground',
    httpMethod: 'PUT',
    headers: { 'Content-Type': file.contentType },
    signal: transfer.signal,
    onProgress: ({ bytesSent }) => transfer.onProgress?.(bytesSent / file.size),
  });

/** Erases the photos that a draft's JSON held and no longer holds. */
export function forgetDroppedPhotos(before: string, after: string) {
  for (const [, name = ''] of before.matchAll(/"uri":"[^"]*\/draft-photos\/([\w.-]+)"/g))
    if (!after.includes(name)) erase(new File(draftFolder(), name));
}

/** Erases every picked file but the photos that these drafts hold. */
export function forgetPickedFiles(drafts: string[] = []) {
  erase(pickerFolder());
  if (!draftFolder().exists) return;
  for (const photo of draftFolder().list()) if (!drafts.some((draft) => draft.includes(photo.name))) erase(photo);
}
