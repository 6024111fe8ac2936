import type * as native from './files';
import { fitPhoto, type LocalFile, photoQuality } from './local-file';

export function choose(accept: string, multiple: boolean) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

export const pickPhotos: typeof native.pickPhotos = async (limit) => {
  const photos: LocalFile[] = [];
  for (const file of (await choose('image/*,.heic,.heif', limit > 1)).slice(0, limit)) photos.push(await shrink(file));
  return photos;
};

async function shrink(file: File): Promise<LocalFile> {
  // Only Safari reads HEIC, so the large decoder is fetched when the browser gives up.
  const bitmap = await createImageBitmap(file).catch(async (error: unknown) => {
    if ((await file.slice(4, 8).text()) !== 'ftyp') throw error;
    return (await import('heic-to/csp')).heicTo({ blob: file, type: 'bitmap' });
  });
  const canvas = Object.assign(document.createElement('canvas'), fitPhoto(bitmap));
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('No canvas to draw on');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const uri = canvas.toDataURL('image/jpeg', photoQuality);
  return { uri, size: (await read(uri)).size, contentType: 'image/jpeg' };
}

const read = async (uri: string) => (await fetch(uri)).blob();

// XMLHttpRequest, because fetch reports no progress while sending.
export const putFile: typeof native.putFile = async (url, file, transfer) => {
  const body = await read(file.uri);
  transfer.signal?.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.upload.onprogress = ({ loaded }) => transfer.onProgress?.(loaded / file.size);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload was cut'));
    transfer.signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
};

export const currentUri: typeof native.currentUri = (file) => file.uri;

// A photo is part of its draft, and goes with it.
export const forgetDroppedPhotos: typeof native.forgetDroppedPhotos = () => undefined;

export const forgetPickedFiles: typeof native.forgetPickedFiles = () => undefined;
