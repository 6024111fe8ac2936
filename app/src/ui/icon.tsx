import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors, useUiLocale } from './theme';
import type { ColorName } from './tokens';

export type IconType = LucideIcon;

interface IconProps {
  icon: IconType;
  size?: number;
  tone?: ColorName;
  /** Points the other way in Arabic. */
  mirror?: boolean;
}

export function Icon({ icon: Shape, size = 20, tone = 'ink', mirror }: IconProps) {
  const { isRtl } = useUiLocale();
  const colors = useColors();
  return (
    <View aria-hidden style={mirror && isRtl ? { transform: [{ scaleX: -1 }] } : undefined}>
      <Shape size={size} color={colors[tone]} strokeWidth={1.9} />
    </View>
  );
}
