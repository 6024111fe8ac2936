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

/** A course's cover, or else a landscape that its id picks. */
export function Cover({ course, className }: { course: { id: string; coverUrl?: string }; className?: string }) {
  if (course.coverUrl) return <Picture url={course.coverUrl} className={cx('aspect-video', className)} />;
  const seed = parseInt(course.id.slice(-4), 16);
  const { accent, 'accent-soft': sky, surface } = palettes.light;
  return (
    <View aria-hidden className={cx('aspect-video overflow-hidden', className)}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 160 90"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={160} height={90} fill={sky} />
        <Circle cx={30 + (seed % 100)} cy={28} r={13} fill={surface} />
        <Path d={ridges[seed % 3]} fill={accent} opacity={0.35} />
        <Path d={ridges[(seed + 1) % 3]} fill={accent} transform="translate(0 18)" />
      </Svg>
    </View>
  );
}
