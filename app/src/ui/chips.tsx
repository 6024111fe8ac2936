import { Pressable, View } from 'react-native';

import { pressOnSpace } from './space-key';
import { Text } from './text';
import { cx } from './theme';

interface ChipsProps<Value> {
  /** The name that a screen reader says. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: string;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** A choice among a few short options, which wrap. */
export function Chips<Value extends string>({ label, options, value, onChange, disabled }: ChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => {
        const isChosen = option.value === value;
        const choose = () => onChange(option.value);
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={choose}
            {...(disabled ? {} : pressOnSpace(choose))}
            className={cx('min-h-11 max-w-full justify-center py-1', disabled ? 'opacity-50' : 'active:opacity-70')}
          >
            <View
              className={cx(
                'min-h-9 justify-center rounded-full border px-3.5',
                isChosen ? 'border-accent bg-accent' : 'border-line bg-surface',
              )}
            >
              <Text variant="small" tone={isChosen ? 'on-accent' : 'ink'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
