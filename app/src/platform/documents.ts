import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { LocalFile } from './local-file';

export { pickDocuments, type PickedDocument } from './document-picker';

const outbox = () => new Directory(Paths.cache, 'saved-files');

export const readDocument = (file: LocalFile): Promise<Uint8Array<ArrayBuffer>> => new File(file.uri).bytes();

/** Hands a file to the share sheet, from which it can be saved or sent. */
export async function saveFile(name: string, contentType: string, content: string | Uint8Array<ArrayBuffer>) {
  outbox().create({ idempotent: true });
  // A name may come from a title, and must not lead out of the folder or read as part of an address.
  const file = new File(outbox(), name.replace(/[\p{Cc}/\\:*?"<>|%#]|^\.+/gu, '_'));
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name });
}

/** Erases the copies that picking and saving leave in the app's cache. */
export function forgetDocuments() {
  for (const folder of [outbox(), new Directory(Paths.cache, 'DocumentPicker')]) if (folder.exists) folder.delete();
}
