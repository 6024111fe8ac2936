import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface CachedImageProps {
  url: string;
  label?: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent. Cached by the file's key, so that a new signature downloads nothing again. */
export function CachedImage({ url, label, fit }: CachedImageProps) {
  const cacheKey = url.split('?')[0];
  return (
    <Image
      source={{ uri: url, cacheKey }}
      recyclingKey={cacheKey}
      contentFit={fit}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}

export async function forgetPictures() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
