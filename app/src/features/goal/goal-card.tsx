import Trophy from 'lucide-react-native/icons/trophy';
import { Pressable, View } from 'react-native';

import type { Goal } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline } from '@/core/queries';
import { DueBadge } from '@/features/due';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import { useSteps } from './use-steps';

export function GoalCard({ goal, onEdit }: { goal: Goal; onEdit: () => void }) {
  const { t, format } = useI18n();
  const isOnline = useIsOnline();
  const { current, addOne } = useSteps(goal);
  const isReached = current >= goal.target;
  const percent = Math.min(100, Math.floor((current * 100) / goal.target));

  return (
    <Card flush className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => onEdit()}
        className="flex-1 gap-2.5 p-4 -outline-offset-4 active:opacity-60"
      >
        <Text variant="heading" role="none" userText>
          {goal.title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" tone={isReached ? 'gold' : 'accent'}>
            {t('goal.count', { current: format.number(current), target: format.number(goal.target) })}
          </Text>
          {isReached ? (
            <Badge icon={Trophy} tone="gold" label={t('goal.reached')} />
          ) : (
            <DueBadge date={goal.deadline} />
          )}
        </View>
        <ProgressBar percent={percent} label={format.percent(percent)} tone={isReached ? 'gold' : 'accent'} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('goal.step', { title: goal.title })}
        disabled={!isOnline}
        onPress={addOne}
        className={cx(
          'me-4 min-h-14 min-w-14 select-none items-center justify-center rounded-full',
          isReached ? 'bg-gold-soft' : 'bg-accent-soft',
          isOnline ? 'hover:opacity-80 active:opacity-50' : 'opacity-50',
        )}
      >
        <Text variant="heading" role="none" tone={isReached ? 'gold' : 'accent'} center>
          {`\u2066+${format.number(1)}\u2069`}
        </Text>
      </Pressable>
    </Card>
  );
}
