import Crown from 'lucide-react-native/icons/crown';
import { View } from 'react-native';

import type { Leader } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useMe } from '@/core/session/me';
import { PersonAvatar, useNameOf } from '@/features/community';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

const nobody = { id: '' };

export function RankRow({ leader: { rank, points, member = nobody } }: { leader: Leader }) {
  const { t, format } = useI18n();
  const nameOf = useNameOf();
  const isMe = useMe()?.id === member.id;
  return (
    <View role="listitem" className={cx('min-h-14 flex-row items-center gap-3 px-4 py-2', isMe && 'bg-accent-soft')}>
      <Text variant="label" tone={isMe ? 'accent' : 'muted'} center className="min-w-6">
        {format.number(rank)}
      </Text>
      <PersonAvatar person={member} size={36} />
      <Text variant="label" tone={member.displayName ? 'ink' : 'muted'} userText className="flex-1">
        {nameOf(member)}
      </Text>
      <Text variant="label" tone="gold" aria-label={t('home.points', { count: points })}>
        {format.number(points)}
      </Text>
    </View>
  );
}

// By rank, so that those who tie stand equally high.
const steps = [
  { avatar: 72, height: 'min-h-24 bg-gold-soft' },
  { avatar: 56, height: 'min-h-16 bg-sunken' },
  { avatar: 56, height: 'min-h-12 bg-sunken' },
];

function Step({ leader }: { leader: Leader | undefined }) {
  const { t, format } = useI18n();
  const nameOf = useNameOf();
  const step = leader && steps[leader.rank - 1];
  if (!step) return <View className="flex-1" />;
  const { rank, points, member = nobody } = leader;
  return (
    <View role="listitem" className="flex-1 items-center gap-1">
      {rank === 1 && <Icon icon={Crown} size={22} tone="gold" />}
      <View className={cx('rounded-full border-2 p-0.5', rank === 1 ? 'border-gold-bright' : 'border-line')}>
        <PersonAvatar person={member} size={step.avatar} />
      </View>
      <Text variant="label" userText center className="w-full">
        {nameOf(member)}
      </Text>
      <Text variant="small" tone="gold" center>
        {t('home.points', { count: points })}
      </Text>
      <View className={cx('mt-1 w-full justify-center rounded-t-lg', step.height)}>
        <Text role="none" variant="display" tone={rank === 1 ? 'gold' : 'muted'} center>
          {format.number(rank)}
        </Text>
      </View>
    </View>
  );
}

export function Podium({ leaders: [first, second, third] }: { leaders: Leader[] }) {
  return (
    <Card flush className="px-3 pt-4">
      <View role="list" className="w-full max-w-lg flex-row items-end gap-2 self-center">
        <Step leader={second} />
        <Step leader={first} />
        <Step leader={third} />
      </View>
    </Card>
  );
}
