import { router } from 'expo-router';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { RankRow } from './ranking';

/** The month's first few, for the side of a wide screen. */
export function MonthLeaders() {
  const { t } = useI18n();
  const leaders = useRead('getLeaderboard', { period: 'month' }).data?.items.slice(0, 5) ?? [];
  if (leaders.length === 0) return null;
  return (
    <Card flush className="py-1">
      <Text variant="heading" className="px-4 pb-1 pt-3">
        {t('points.monthLeaders')}
      </Text>
      <View role="list">
        {leaders.map((leader, place) => (
          <RankRow key={place} leader={leader} />
        ))}
      </View>
      <Button kind="ghost" label={t('points.wholeBoard')} onPress={() => router.navigate('/community/leaderboard')} />
    </Card>
  );
}
