import { View } from 'react-native';

import { CachedImage } from '@/platform/picture';

import { palettes } from './tokens';

/** A team's logo, whole, on the white that the server puts behind a transparent one. */
export function Logo({ url, size = 40 }: { url: string; size?: number }) {
  return (
    <View
      aria-hidden
      className="overflow-hidden border border-line"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: palettes.light.surface }}
    >
      <CachedImage url={url} fit="contain" />
    </View>
  );
}
