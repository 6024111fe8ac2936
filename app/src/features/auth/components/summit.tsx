import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

/** A path of lessons up a mountain. */
export function Summit() {
  const colors = useColors();
  return (
    <View aria-hidden className="aspect-[3/2] overflow-hidden rounded-xl">
      <Svg viewBox="0 0 360 240" width="100%" height="100%">
        <Rect width={360} height={240} fill={colors['gold-soft']} />
        <Circle cx={278} cy={68} r={32} fill={colors['gold-bright']} />
        <Path d="M0 170 70 92l70 74 130-50 90 62v62H0z" fill={colors.accent} opacity={0.28} />
        <Path d="M10 240 178 52l170 188z" fill={colors.accent} />
        <Path
          d="M178 52V20l24 8-24 9"
          fill={colors['gold-bright']}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          d="M110 240q20-22 116-46T150 144t32-56"
          fill="none"
          stroke={colors['on-accent']}
          strokeWidth={3}
          strokeDasharray="1 9"
          strokeLinecap="round"
        />
        <Circle cx={226} cy={194} r={7} fill={colors['on-accent']} />
        <Circle cx={150} cy={144} r={7} fill={colors['on-accent']} />
        <Circle cx={182} cy={88} r={7} fill={colors['gold-bright']} />
      </Svg>
    </View>
  );
}
