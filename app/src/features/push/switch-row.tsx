import { Pressable, View } from 'react-native';

import { pressOnSpace } from '@/ui/space-key';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. It is drawn here, since the platform's own would not mirror in a browser. */
export function SwitchRow({ title, subtitle, isOn, disabled, onChange }: SwitchRowProps) {
  const toggle = () => !disabled && onChange(!isOn);
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className={cx(
        'min-h-12 flex-row items-center gap-3 px-4 py-2 -outline-offset-2 hover:bg-ground active:bg-sunken',
        disabled && 'opacity-50',
      )}
    >
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className={cx('w-11 flex-row rounded-full p-[3px]', isOn ? 'justify-end bg-accent' : 'bg-outline')}>
        <View className="h-5 w-5 rounded-full bg-surface" />
      </View>
    </Pressable>
  );
}
