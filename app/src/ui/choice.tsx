import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import { pressOnSpace } from './space-key';
import { Text } from './text';
import { cx } from './theme';

interface ChoiceProps {
  label: string;
  checked: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

/** The box or dot alone, for a row that is itself the control. */
export function Mark({ role, checked }: Pick<ChoiceProps, 'role' | 'checked'>) {
  return (
    <View
      className={cx(
        'h-[22px] w-[22px] items-center justify-center border-2',
        role === 'radio' ? 'rounded-full' : 'rounded-sm',
        checked ? 'border-accent bg-accent' : 'border-outline',
      )}
    >
      {checked && role === 'radio' && <View className="h-2 w-2 rounded-full bg-on-accent" />}
      {checked && role === 'checkbox' && <Icon icon={Check} size={16} tone="on-accent" />}
    </View>
  );
}

export function Choice({ label, checked, onPress, role = 'radio' }: ChoiceProps) {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      {...pressOnSpace(onPress)}
      className={cx(
        'min-h-12 flex-row items-center gap-3 rounded-md border px-3.5 py-2.5 active:opacity-70',
        checked ? 'border-accent bg-accent-soft' : 'border-line bg-surface',
      )}
    >
      <Mark role={role} checked={checked} />
      <Text userText className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
