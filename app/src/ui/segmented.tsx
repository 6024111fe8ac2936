import { Pressable, View } from 'react-native';

import { pressOnSpace } from './space-key';
import { Text } from './text';
import { cx } from './theme';

interface SegmentedProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ options, value, onChange }: SegmentedProps<Value>) {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-lg bg-sunken p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        const select = () => onChange(option.value);
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={select}
            {...pressOnSpace(select)}
            className={cx(
              'min-h-11 max-w-full grow justify-center rounded-md border px-1.5 active:opacity-70',
              isSelected ? 'border-line bg-surface' : 'border-transparent',
            )}
          >
            <Text variant="label" tone={isSelected ? 'accent' : 'muted'} center>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
