import { View } from 'react-native';

import type { Account } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

/** Nothing for an ordinary member. */
export function StandingBadge({ account: { status, role, isOwner } }: { account: Account }) {
  const { t } = useI18n();
  if (status !== 'approved')
    return <Badge tone={status === 'suspended' ? 'danger' : 'neutral'} label={t(`roster.status.${status}`)} />;
  return role === 'staff' && <Badge tone="accent" label={t(isOwner ? 'roster.owner' : 'directory.staff')} />;
}

export function AccountRow({ account, isOpen, onPress }: { account: Account; isOpen?: boolean; onPress: () => void }) {
  return (
    <Card flush onPress={onPress} className={cx('flex-row items-center gap-3 p-3', isOpen && 'border-accent')}>
      <Avatar name={account.displayName} url={account.avatarUrl} size={44} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" userText className="shrink">
            {account.displayName}
          </Text>
          <StandingBadge account={account} />
        </View>
        <Text variant="small" tone="muted" userText>
          {account.email}
        </Text>
      </View>
    </Card>
  );
}
