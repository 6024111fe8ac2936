import { clear, createStore, get, keys, set } from 'idb-keyval';
import { useEffect, useState } from 'react';

import type { CachedImageProps } from './picture';

const maxStoredPictures = 1000;
const store = createStore('pictures', 'by-key');
const shown = new Map<string, string>();
const loading = new Map<string, Promise<void>>();

// The browser's own cache goes by the whole address, signature included.
async function load(key: string, url: string) {
  let picture = await get<Blob>(key, store);
  if (!picture) {
    const response = await fetch(url, { cache: 'no-store' });
    if (!response.ok) return;
    picture = await response.blob();
    void keep(key, picture).catch(() => undefined); // a full disk costs only the cache
  }
  if (!shown.has(key)) shown.set(key, URL.createObjectURL(picture));
}

async function keep(key: string, picture: Blob) {
  if ((await keys(store)).length >= maxStoredPictures) await clear(store);
  await set(key, picture, store);
}

export function CachedImage({ url, label, fit }: CachedImageProps) {
  const key = url.startsWith('http') ? new URL(url).pathname : undefined;
  const [, setLoadedUrl] = useState<string>();
  const source = key ? shown.get(key) : url;
  useEffect(() => {
    if (!key || source) return;
    // A picture that fails stays blank until its list is fetched again and brings a new link.
    const task = loading.get(url) ?? load(key, url).catch(() => undefined);
    loading.set(url, task);
    void task.then(() => {
      loading.delete(url);
      setLoadedUrl(url);
    });
  }, [key, url, source]);
  if (!source) return null;
  return (
    <img
      src={source}
      alt={label ?? ''}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
    />
  );
}

export async function forgetPictures() {
  for (const source of shown.values()) URL.revokeObjectURL(source);
  shown.clear();
  await clear(store);
}
