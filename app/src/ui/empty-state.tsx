import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { type Action, Button } from './button';
import { Icon, type IconType } from './icon';
import { Text } from './text';
import { useColors } from './theme';

/** The icon as a sun that rises between hills. */
function Vignette({ icon }: { icon: IconType }) {
  const colors = useColors();
  return (
    <View aria-hidden className="items-center">
      <Svg width={168} height={96} viewBox="0 0 168 96">
        <Circle cx={84} cy={44} r={44} fill={colors['accent-soft']} />
        <Circle cx={84} cy={44} r={30} fill={colors.surface} />
        <Path d="M62 96q38-14 58-28 8-5 15 1l33 27z" fill={colors.accent} opacity={0.25} />
        <Path d="M0 96l34-22q8-5 17-1 30 15 79 23z" fill={colors.accent} opacity={0.55} />
      </Svg>
      <View className="absolute top-[30px]">
        <Icon icon={icon} size={28} tone="accent" />
      </View>
    </View>
  );
}

export function EmptyState({ icon, text, action }: { icon: IconType; text: string; action?: Action }) {
  return (
    <View className="items-center gap-4 px-4 py-10">
      <Vignette icon={icon} />
      <Text tone="muted" center className="w-full max-w-sm">
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}
