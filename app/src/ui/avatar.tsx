import { View } from 'react-native';

import { CachedImage } from '@/platform/picture';

import { readsRightToLeft } from './characters';
import { Text } from './text';

function initialsOf(name: string) {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  // Two Arabic letters would join into a word.
  return letters
    .slice(0, readsRightToLeft(name) ? 1 : 2)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, url, size = 40 }: { name: string; url?: string; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-accent-soft"
      style={{ width: size, height: size }}
    >
      <Text
        variant="label"
        tone="accent"
        center
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.7 }}
      >
        {initialsOf(name)}
      </Text>
      {url ? <CachedImage url={url} fit="cover" /> : null}
    </View>
  );
}
