import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Picture } from '@/ui/picture';
import { cx } from '@/ui/theme';
import { palettes } from '@/ui/tokens';

const ridges = [
  'M0 62Q30 34 62 54T160 40V90H0Z',
  'M0 44Q44 70 86 50T160 58V90H0Z',
  'M0 66 44 34 72 56 108 28 160 62V90H0Z',
];

const { accent, 'accent-soft': mist, sunken, surface, ink } = palettes.light;

const moods = [
  { sky: mist, sun: surface, near: accent, far: accent },
  { sky: sunken, sun: surface, near: accent, far: ink },
  { sky: accent, sun: sunken, near: palettes.dark['accent-soft'], far: palettes.dark.accent },
];

/** A course's cover, or else a landscape that its id picks. */
export function Cover({ course, className }: { course: { id: string; coverUrl?: string }; className?: string }) {
  if (course.coverUrl) return <Picture url={course.coverUrl} className={cx('aspect-video', className)} />;
  const seed = parseInt(course.id.slice(-4), 16);
  const mood = moods[Math.floor(seed / 3) % 3];
  return (
    <View aria-hidden className={cx('aspect-video overflow-hidden', className)}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 160 90"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={160} height={90} fill={mood?.sky} />
        <Circle cx={30 + (seed % 100)} cy={16} r={9} fill={mood?.sun} />
        <Path d={ridges[seed % 3]} fill={mood?.far} opacity={0.35} />
        <Path d={ridges[(seed + 1) % 3]} fill={mood?.near} transform="translate(0 18)" />
      </Svg>
    </View>
  );
}
