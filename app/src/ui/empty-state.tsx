import { View } from 'react-native';

import { type Action, Button } from './button';
import { Icon, type IconType } from './icon';
import { Text } from './text';

export function EmptyState({ icon, text, action }: { icon: IconType; text: string; action?: Action }) {
  return (
    <View className="items-center gap-4 px-4 py-12">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-accent-soft">
        <Icon icon={icon} size={28} tone="accent" />
      </View>
      <Text tone="muted" center className="w-full max-w-sm">
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}
