import type * as native from './documents';

export { pickDocuments } from './document-picker';

// Safari asks before a download, and reads the address only then.
const keepDownloadMs = 60_000;

export const readDocument: typeof native.readDocument = async (file) =>
  new Uint8Array(await (await fetch(file.uri)).arrayBuffer());

export const saveFile: typeof native.saveFile = (name, contentType, content) => {
  const href = URL.createObjectURL(new Blob([content], { type: contentType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), keepDownloadMs);
  return Promise.resolve();
};

export const forgetDocuments: typeof native.forgetDocuments = () => undefined;
