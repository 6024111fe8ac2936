import { shareAsync } from 'expo-sharing';
import type { HostInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { saveFile } from './documents';

/** Whether `shareView` saves a file rather than opening the share sheet. */
export const sharesByDownload: boolean = false;

/** Hands a picture of a view to other apps. The view needs `collapsable={false}`. */
export async function shareView(view: HostInstance, title: string) {
  const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
  await shareAsync(uri.startsWith('file:') ? uri : `file://${uri}`, {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: title,
  });
}

/** Whether `shareFile` saves the file rather than opening the share sheet. */
export const sharesFilesByDownload: boolean = false;

export const shareFile = (name: string, contentType: string, content: Uint8Array<ArrayBuffer>) =>
  saveFile(name, contentType, content);
