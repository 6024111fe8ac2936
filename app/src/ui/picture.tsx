import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CachedImage } from '@/platform/picture';

import { cx, useColors } from './theme';

interface PictureProps {
  url?: string;
  label?: string;
  /** Gives it its size, such as `aspect-video w-full`. */
  className?: string;
  fit?: 'cover' | 'contain';
}

function Hills() {
  const colors = useColors();
  return (
    <View aria-hidden className="absolute inset-0 bg-accent-soft">
      <Svg width="100%" height="100%" viewBox="0 0 320 180" preserveAspectRatio="xMidYMid slice">
        <Circle cx={222} cy={62} r={20} fill={colors.surface} />
        <Path d="M0 128 70 66l62 58 48-34 62 40 78-48v98H0z" fill={colors.accent} opacity={0.22} />
        <Path d="M0 158 124 84l78 58 42-22 76 38v22H0z" fill={colors.accent} opacity={0.55} />
      </Svg>
    </View>
  );
}

/** A picture, or drawn hills where there is none. */
export function Picture({ url, label, className, fit = 'cover' }: PictureProps) {
  return (
    <View className={cx('overflow-hidden bg-sunken', className)}>
      {url ? <CachedImage url={url} label={label} fit={fit} /> : <Hills />}
    </View>
  );
}
