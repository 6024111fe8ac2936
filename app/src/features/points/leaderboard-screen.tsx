import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { View } from 'react-native';

import type { Leaderboard } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { CommunityTabs } from '@/features/community';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { LevelLadder } from './level-ladder';
import { Podium, RankRow } from './ranking';

const periods = ['all', 'month'] as const;

export function LeaderboardScreen() {
  const { t } = useI18n();
  const isWide = useIsWide();
  const [period, setPeriod] = useState<(typeof periods)[number]>('all');
  const query = useRead('getLeaderboard', { period });
  const options = periods.map((value) => ({ value, label: t(`points.period.${value}`) }));
  return (
    <Screen title={t('shell.community')} width="wide">
      <View className={isWide ? 'flex-row items-start gap-6' : 'gap-3'}>
        <View className={cx('gap-3', isWide && 'flex-1')}>
          <CommunityTabs current="leaderboard" />
          <View className="w-full max-w-xs self-center">
            <Segmented options={options} value={period} onChange={setPeriod} />
          </View>
          <Loaded query={query}>{(board) => <Board board={board} />}</Loaded>
        </View>
        <View className={cx('gap-3', isWide && 'w-1/3')}>
          <LevelLadder />
          <Card flush>
            <ListRow
              icon={Sparkles}
              title={t('points.mine')}
              subtitle={t('points.mineHint')}
              onPress={() => router.push('/points')}
            />
          </Card>
        </View>
      </View>
    </Screen>
  );
}

function Board({ board: { items, mine } }: { board: Leaderboard }) {
  const { t, format } = useI18n();
  const toCourses = { label: t('points.toCourses'), onPress: () => router.navigate('/courses') };
  if (items.length === 0) return <EmptyState icon={Trophy} text={t('points.noLeaders')} action={toCourses} />;
  return (
    <>
      <Podium leaders={items} />
      {mine ? (
        <Card
          onPress={() => router.push('/points')}
          className="flex-row items-center gap-3 border-accent bg-accent-soft"
        >
          <Text variant="label" className="flex-1">
            {t('points.myRank', { rank: format.number(mine.rank) })}
          </Text>
          <Text variant="label" tone="accent">
            {t('home.points', { count: mine.points })}
          </Text>
          <Icon icon={ChevronRight} size={18} tone="accent" mirror />
        </Card>
      ) : (
        <Notice text={t('points.staffUnranked')} />
      )}
      {items.length > 3 && (
        <Card flush className="py-1">
          <View role="list">
            {items.slice(3).map((leader, place) => (
              <RankRow key={place} leader={leader} />
            ))}
          </View>
        </Card>
      )}
    </>
  );
}
