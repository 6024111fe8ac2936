import { useState } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Card } from '@/ui/card';
import { Chips } from '@/ui/chips';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import { ActivityChart } from './activity-chart';

const spans = ['30', '90', '365'] as const;

export function ActivityCard({ className }: { className: string }) {
  const { t } = useI18n();
  const [span, setSpan] = useState<(typeof spans)[number]>('30');
  const query = useRead('getActivity', { days: Number(span) });
  return (
    <Card className={cx('gap-2', className)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 xl:-mt-2">
        <Text variant="title">{t('dashboard.active')}</Text>
        <Chips
          label={t('dashboard.span')}
          options={spans.map((value) => ({ value, label: t(`dashboard.span.${value}`) }))}
          value={span}
          onChange={setSpan}
        />
      </View>
      {query.isLoading ? (
        <Skeleton className="h-[240px]" />
      ) : (
        <Loaded query={query}>{({ items }) => <ActivityChart key={span} days={items} />}</Loaded>
      )}
    </Card>
  );
}
