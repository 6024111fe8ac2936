import { View } from 'react-native';

import type { AccountDetails } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { languageNames } from '@/locales';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ProgressRing } from '@/ui/progress';
import { Text } from '@/ui/text';

import { AccountActions } from './account-actions';
import { StandingBadge } from './account-row';

export function AccountView({ id, onOpen }: { id: string; onOpen: (id: string) => void }) {
  const { t } = useI18n();
  return (
    <Loaded query={useRead('getAccount', { id })}>
      {(account) => (
        <>
          <Card flush>
            <Heading account={account} />
            <Facts account={account} />
            <Sponsor account={account} onOpen={onOpen} />
          </Card>
          {account.statusReason ? (
            <Notice tone="gold" text={t('roster.reason', { reason: isolate(account.statusReason) })} />
          ) : null}
          {account.awaitedSponsorName ? (
            <Notice text={t('roster.awaited', { name: isolate(account.awaitedSponsorName) })} />
          ) : null}
          <AccountActions account={account} />
        </>
      )}
    </Loaded>
  );
}

function Heading({ account }: { account: AccountDetails }) {
  const { t } = useI18n();
  return (
    <View className="flex-row items-center gap-3 p-4">
      <Avatar name={account.displayName} url={account.avatarUrl} size={64} />
      <View className="flex-1 gap-1">
        <Text variant="title" userText>
          {account.displayName}
        </Text>
        <Text selectable variant="small" tone="muted" userText>
          {account.email}
        </Text>
        <StandingBadge account={account} />
      </View>
      <ProgressRing percent={account.progress} label={t('team.progress')} />
    </View>
  );
}

function Facts({ account }: { account: AccountDetails }) {
  const { t, format } = useI18n();
  const facts = [
    [t('roster.joined'), format.date(account.createdAt)],
    [t('roster.lastActive'), account.activeAt ? format.ago(account.activeAt) : t('roster.never')],
    [t('roster.language'), languageNames[account.language]],
    [t('roster.points'), format.number(account.points)],
    [t('roster.downline'), format.number(account.downlineSize)],
    [t('roster.devices'), format.number(account.signIns)],
  ];
  return (
    <View className="flex-row flex-wrap gap-y-3 border-t border-line p-4">
      {facts.map(([label, value]) => (
        <View key={label} className="w-1/2 pe-2 xl:w-1/3">
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </View>
  );
}

function Sponsor({ account, onOpen }: { account: AccountDetails; onOpen: (id: string) => void }) {
  const { t } = useI18n();
  const { sponsorId, sponsorName = '' } = account;
  if (!sponsorId) return null;
  return (
    <View className="border-t border-line">
      <ListRow
        leading={<Avatar name={sponsorName} size={36} />}
        title={sponsorName}
        subtitle={t('roster.sponsor')}
        onPress={() => onOpen(sponsorId)}
      />
    </View>
  );
}
