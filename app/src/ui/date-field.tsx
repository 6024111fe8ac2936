import X from 'lucide-react-native/icons/x';
import { useId } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { localeOf } from '@/core/i18n/language';
import { DateInput, type DateInputProps } from '@/platform/date-input';

import { IconButton } from './button';
import { FieldBox } from './field-box';
import { Text, useTextStyle } from './text';
import { cx, useUiLocale } from './theme';

interface DateFieldProps extends Pick<DateInputProps, 'label' | 'mode' | 'value' | 'onChange'> {
  error?: string;
  /** Offers a button that empties the field. */
  clearable?: boolean;
  className?: string;
}

/** A plain date or a time of day, with no time zone, chosen with the device's own picker. */
export function DateField({ error, clearable, className, ...input }: DateFieldProps) {
  const { words } = useUiLocale();
  const { language, format } = useI18n();
  const errorId = useId();
  const textStyle = useTextStyle({ variant: 'body' });
  return (
    <FieldBox error={error} noteId={errorId} className={cx('gap-1.5', className)}>
      <Text variant="label">{input.label}</Text>
      <View className="flex-row items-start gap-1">
        <View className="min-w-0 flex-1">
          <DateInput
            {...input}
            shownValue={input.value && format[input.mode](input.value)}
            locale={localeOf(language)}
            errorId={error ? errorId : undefined}
            textStyle={textStyle}
            className={cx(
              'min-h-12 justify-center rounded-md border border-solid bg-surface px-3.5 py-2',
              error ? 'border-danger' : 'border-outline',
            )}
          />
        </View>
        {clearable && input.value ? (
          <View className="pt-0.5">
            <IconButton icon={X} label={words.clear} onPress={() => input.onChange('')} />
          </View>
        ) : null}
      </View>
    </FieldBox>
  );
}
