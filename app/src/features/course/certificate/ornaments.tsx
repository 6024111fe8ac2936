import Svg, { Circle, Path } from 'react-native-svg';

import { palettes } from '@/ui/tokens';

const { accent, ground, 'gold-bright': gold } = palettes.light;

/** The outline of a star around the origin. */
function star(points: number, outer: number, inner: number) {
  const corners = Array.from({ length: points * 2 }, (_, index) => {
    const radius = index % 2 ? inner : outer;
    const angle = (index * Math.PI) / points;
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${corners.join('L')}Z`;
}

export const Seal = ({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="-40 -31 80 80">
    <Path d="M-16 14-25 42-14 38-8 47 0 20 8 47 14 38 25 42 16 14Z" fill={accent} />
    <Path d={star(24, 30, 27)} fill={gold} />
    <Circle r={22} fill="none" stroke={ground} strokeWidth={1} />
    <Circle r={19} fill={accent} />
    <Path d={star(5, 12, 5)} fill={gold} />
  </Svg>
);

export const Flourish = ({ width }: { width: number }) => (
  <Svg width={width} height={width / 10} viewBox="-85 -7 170 17">
    <Path d="M-85 0H-10M10 0H85" stroke={gold} strokeWidth={0.8} />
    <Path d={star(4, 5.5, 2.2)} fill={gold} />
  </Svg>
);
