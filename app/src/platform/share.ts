import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { HostInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { saveFile } from './documents';

// On Android the sheet closes before the other app has read the picture.
const readingMs = 60_000;

const captures = () => new Directory(Paths.cache, 'captures');

/** Whether `shareView` saves a file rather than opening the share sheet. */
export const sharesByDownload: boolean = false;

/** Hands a picture of a view to other apps. The view needs `collapsable={false}`. */
export async function shareView(view: HostInstance, title: string) {
  const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
  const picture = new File(uri.startsWith('file:') ? uri : `file://${uri}`);
  captures().create({ idempotent: true });
  await picture.move(captures());
  try {
    await shareAsync(picture.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
  } finally {
    setTimeout(() => picture.exists && picture.delete(), readingMs);
  }
}

export function forgetCaptures() {
  if (captures().exists) captures().delete();
}

/** Whether `shareFile` saves the file rather than opening the share sheet. */
export const sharesFilesByDownload: boolean = false;

export const shareFile = (name: string, contentType: string, content: Uint8Array<ArrayBuffer>) =>
  saveFile(name, contentType, content);
