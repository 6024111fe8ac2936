import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { Chips } from '@/ui/chips';
import { DateField } from '@/ui/date-field';

import { addDays, useToday } from './today';

export function useDueShortcuts() {
  const { t } = useI18n();
  const today = useToday();
  return [
    { value: today, label: t('due.today') },
    { value: addDays(today, 1), label: t('due.tomorrow') },
    { value: addDays(today, 7), label: t('due.nextWeek') },
  ];
}

interface DueFieldProps {
  label: string;
  value: string;
  onChange: (date: string) => void;
  error?: string;
}

/** An optional date, with the usual ones a tap away. */
export function DueField(field: DueFieldProps) {
  return (
    <View className="gap-1">
      <DateField clearable mode="date" {...field} />
      <Chips label={field.label} options={useDueShortcuts()} value={field.value} onChange={field.onChange} />
    </View>
  );
}
