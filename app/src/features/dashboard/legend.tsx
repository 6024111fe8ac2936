import { View } from 'react-native';

import { Text } from '@/ui/text';

/** Says what a colour of a chart stands for. `mark` holds the classes that draw it. */
export function Legend({ mark, label }: { mark: string; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={mark} />
      <Text variant="small" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}
