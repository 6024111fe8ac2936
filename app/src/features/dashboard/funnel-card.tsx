import TrendingDown from 'lucide-react-native/icons/trending-down';
import { View } from 'react-native';

import type { Completion, FunnelStep } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { Legend } from './legend';

/** In percent, rounded down as all progress is. */
export const shareOf = (part: number, whole: number) => Math.floor((part * 100) / Math.max(part, whole, 1));

interface StepProps {
  step: FunnelStep;
  number: number;
  started: number;
  isWorst: boolean;
}

function Step({ step: { title, completed, dropOff, awaitingGrade }, number, started, isWorst }: StepProps) {
  const { t, format } = useI18n();
  return (
    <View role="listitem" className="gap-1.5">
      <View className="flex-row items-end gap-3">
        <Text variant="small" className="flex-1">{`${format.number(number)}. ${isolate(title)}`}</Text>
        <Text variant="small" tone="muted">
          {format.number(completed)}
        </Text>
        <Text variant="label">{format.percent(shareOf(completed, started))}</Text>
      </View>
      <View aria-hidden className="h-3.5 flex-row overflow-hidden rounded-sm bg-sunken">
        <View className="bg-accent" style={{ flexGrow: completed }} />
        <View className="bg-danger opacity-40" style={{ flexGrow: dropOff }} />
        <View style={{ flexGrow: Math.max(0, started - completed - dropOff) }} />
      </View>
      {dropOff + awaitingGrade > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {isWorst && <Badge tone="danger" icon={TrendingDown} label={t('dashboard.worstDrop', { count: dropOff })} />}
          {!isWorst && dropOff > 0 && <Badge label={t('dashboard.drop', { count: dropOff })} />}
          {awaitingGrade > 0 && <Badge label={t('dashboard.awaitingGrade', { count: awaitingGrade })} />}
        </View>
      )}
    </View>
  );
}

export function FunnelCard({ course }: { course: Completion }) {
  const { t } = useI18n();
  return (
    <Card className="gap-4">
      <View className="gap-1">
        <Text variant="heading">{t('dashboard.funnel', { title: isolate(course.title) })}</Text>
        <View className="flex-row flex-wrap gap-x-4">
          <Legend mark="h-3 w-3 rounded-full bg-accent" label={t('dashboard.funnel.completed')} />
          <Legend mark="h-3 w-3 rounded-full bg-danger opacity-40" label={t('dashboard.funnel.stopped')} />
        </View>
      </View>
      <Loaded query={useRead('getFunnel', { id: course.id })}>
        {({ started, lessons }) => {
          const worst = Math.max(1, ...lessons.map(({ dropOff }) => dropOff));
          return (
            <View role="list" className="gap-4">
              {lessons.map((step, index) => (
                <Step key={step.id} step={step} number={index + 1} started={started} isWorst={step.dropOff === worst} />
              ))}
            </View>
          );
        }}
      </Loaded>
    </Card>
  );
}
