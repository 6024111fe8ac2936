import { router, useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';

import type { AuditEntry, AuditPerson } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { usePages, useRead } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { wordingOf } from './wording';

function Entry({ entry }: { entry: AuditEntry }) {
  const { t, format } = useI18n();
  const { actor, member, title, sponsorName, count } = entry;
  const nameOf = (person: AuditPerson) => isolate(person.displayName ?? t('chat.deletedMember'));
  const subject = [
    member && nameOf(member),
    title && isolate(title),
    sponsorName && t('invitation.sponsor', { name: isolate(sponsorName) }),
    count !== undefined && t('audit.people', { count }),
  ].filter(Boolean);
  return (
    <Card
      flush
      className="flex-row gap-3 p-3"
      onPress={member?.id ? () => router.push(`/staff/members?id=${member.id}`) : undefined}
    >
      <Avatar name={actor.displayName ?? ''} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{t(wordingOf(entry))}</Text>
        {subject.length > 0 && <Text variant="small">{subject.join(' · ')}</Text>}
        <Text variant="small" tone="muted">
          {t('audit.by', { name: nameOf(actor), time: format.time(entry.at) })}
        </Text>
        {!entry.isConfirmed && <Badge tone="gold" label={t('audit.unconfirmed')} />}
      </View>
    </Card>
  );
}

function OnlyOnePerson({ id }: { id: string }) {
  const { t } = useI18n();
  const name = isolate(useRead('getAccount', { id }).data?.displayName ?? '…');
  const showAll = { label: t('audit.showAll'), onPress: () => router.setParams({ memberId: undefined }) };
  return <Notice text={t('audit.only', { name })} action={showAll} />;
}

export function AuditScreen() {
  const { t, format } = useI18n();
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const pages = usePages('listAuditEntries', { memberId });
  const days = pages.data?.map(({ at }) => format.date(at)) ?? [];
  const entries = pages.data?.map((entry, index) => ({
    ...entry,
    newDay: days[index] !== days[index - 1] && days[index],
  }));
  return (
    <ListScreen
      title={t('audit.title')}
      back="/menu"
      header={memberId ? <OnlyOnePerson id={memberId} /> : undefined}
      pages={{ ...pages, data: entries }}
      empty={<EmptyState icon={History} text={t('audit.empty')} />}
      renderItem={(entry) => (
        <>
          {entry.newDay ? (
            <Text variant="heading" className="pb-2 pt-1">
              {entry.newDay}
            </Text>
          ) : null}
          <Entry entry={entry} />
        </>
      )}
    />
  );
}
