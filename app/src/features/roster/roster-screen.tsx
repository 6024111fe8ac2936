import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import SearchX from 'lucide-react-native/icons/search-x';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useState } from 'react';
import { View } from 'react-native';

import { call } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages, useWrite } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Screen } from '@/core/screens/screen';
import { saveFile } from '@/platform/documents';
import { AddButton } from '@/ui/add-button';
import { IconButton } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { SearchField } from '@/ui/search-field';
import { useIsWide } from '@/ui/theme';

import { AccountRow } from './account-row';
import { AccountView } from './account-view';
import { RosterTabs } from './roster-tabs';

// Applicants have their own queue, and are found here by a search.
const filters = ['all', 'staff', 'no_sponsor', 'suspended'] as const;

/** `?id=` opens one person, and `?handOver=1` says how the owner picks her successor. */
export function RosterScreen() {
  const { t } = useI18n();
  const isWide = useIsWide();
  const { id, handOver } = useLocalSearchParams<{ id?: string; handOver?: string }>();
  const [q, setQuery] = useState<string>();
  const [show, setShow] = useState<(typeof filters)[number]>('all');
  const pages = usePages('searchAccounts', { q, show }, { enabled: isWide || !id });
  const exportAll = useWrite(async () => saveFile('members.csv', 'text/csv', await call('exportMembers', {})));
  const open = (id: string) => (isWide ? router.setParams({ id }) : router.push(`/staff/members?id=${id}`));
  const opened = id ? <AccountView key={id} id={id} onOpen={open} /> : undefined;

  if (opened && !isWide) {
    return (
      <Screen title={t('roster.title')} back="/staff/members">
        {opened}
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('roster.title')}
      back="/menu"
      actions={
        <>
          <IconButton
            icon={Download}
            label={t('roster.export')}
            disabled={exportAll.isPending}
            onPress={exportAll.mutate}
          />
          <AddButton label={t('moveIn.title')} onPress={() => router.push('/staff/import')} />
        </>
      }
      pages={pages}
      header={
        <View className="-mb-2 gap-3">
          {handOver ? <Notice text={t('handOver.explained')} /> : <RosterTabs current="members" />}
          {exportAll.isPending && <Notice text={t('roster.preparing')} />}
          <SearchField label={t('roster.search')} onSearch={setQuery} />
          <Chips
            label={t('roster.filter')}
            options={filters.map((value) => ({ value, label: t(`roster.filter.${value}`) }))}
            value={show}
            onChange={setShow}
          />
        </View>
      }
      empty={<EmptyState icon={SearchX} text={t(q ? 'roster.noMatch' : 'roster.nobody')} />}
      renderItem={(account) => (
        <AccountRow account={account} isOpen={account.id === id} onPress={() => open(account.id)} />
      )}
      detail={opened ?? <EmptyState icon={UserCog} text={t('roster.choose')} />}
    />
  );
}
