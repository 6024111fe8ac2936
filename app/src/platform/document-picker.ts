import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from './local-file';

export interface PickedDocument extends LocalFile {
  name: string;
}

/** Lets the person choose files of some media types, or of any. Gives none when they cancel. */
export async function pickDocuments({ types, multiple }: { types?: string[]; multiple?: boolean }) {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, size = 0, mimeType }): PickedDocument => ({
    uri,
    name,
    size,
    contentType: mimeType?.length ? mimeType : 'application/octet-stream',
  }));
}
