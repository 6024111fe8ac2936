import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { View } from 'react-native';

import type { Earning, PointDay } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { usePages, useRead } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const icons = { lesson: BookOpen, certificate: Award, post: SquarePen, like: Heart };

export function HistoryScreen() {
  const { t } = useI18n();
  const standing = useRead('getStanding', {}).data;
  const toCourses = { label: t('points.toCourses'), onPress: () => router.navigate('/courses') };
  return (
    <ListScreen
      title={t('points.mine')}
      back="/community/leaderboard"
      header={
        <Card className="gap-2 border-gold-soft bg-gold-soft">
          <Text role="none" variant="display" tone="gold">
            {standing ? `${t('home.points', { count: standing.points })} · ${isolate(standing.level.name)}` : ' '}
          </Text>
          <Text variant="small">{t('points.howToEarn')}</Text>
        </Card>
      }
      pages={usePages('listPointDays', {})}
      renderItem={(day) => <Day {...day} />}
      empty={<EmptyState icon={Sparkles} text={t('points.none')} action={toCourses} />}
    />
  );
}

function Day({ day, earnings }: PointDay) {
  const { format } = useI18n();
  return (
    <View className="gap-1.5">
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        {format.date(day)}
      </Text>
      <Card flush>
        {earnings.map((earning) => (
          <EarningRow key={earning.reason} {...earning} />
        ))}
      </Card>
    </View>
  );
}

function EarningRow({ reason, count, points }: Earning) {
  const { t, format } = useI18n();
  // A newer server may know more reasons.
  const isKnown = reason in icons;
  return (
    <ListRow
      icon={isKnown ? icons[reason] : Sparkles}
      title={isKnown ? t(`points.for.${reason}`, { count }) : t('home.points', { count: points })}
      trailing={
        <Text variant="label" tone="gold">
          {isolate(`+${format.number(points)}`)}
        </Text>
      }
    />
  );
}
