import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

export function Figures({ members }: { members: number }) {
  const { t, format } = useI18n();
  // The read that the chart starts with.
  const today = useRead('getActivity', { days: 30 }).data?.items.at(-1);
  const figures = [
    ['roster.title', members],
    ['dashboard.active.today', today?.day],
    ['dashboard.active.week', today?.week],
    ['dashboard.active.month', today?.month],
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-3 xl:gap-4">
      {figures.map(([label, value]) => (
        <Card key={label} className="grow basis-2/5 md:basis-1/5">
          <Text role="none" variant="display" tone="accent">
            {value === undefined ? '–' : format.number(value)}
          </Text>
          <Text variant="small" tone="muted">
            {t(label)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
