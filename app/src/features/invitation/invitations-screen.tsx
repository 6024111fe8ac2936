import { router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { RosterTabs } from '@/features/roster';
import { AddButton } from '@/ui/add-button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { SearchField } from '@/ui/search-field';
import { useIsWide } from '@/ui/theme';

import { InvitationFacts } from './invitation-facts';
import { InvitationSheet } from './invitation-sheet';
import { Overview } from './overview';

export function InvitationsScreen() {
  const { t } = useI18n();
  const isWide = useIsWide();
  const [q, setQuery] = useState<string>();
  const [openedId, setOpenedId] = useState<string>();
  const pages = usePages('listInvitations', { q });
  const opened = pages.data?.find(({ id }) => id === openedId);
  const importFile = { label: t('moveIn.title'), onPress: () => router.push('/staff/import') };

  return (
    <>
      <ListScreen
        title={t('roster.title')}
        back="/menu"
        actions={<AddButton {...importFile} />}
        pages={pages}
        header={
          <View className="gap-3">
            <RosterTabs current="invitations" />
            <SearchField label={t('roster.search')} onSearch={setQuery} />
            {!isWide && !q && <Overview />}
          </View>
        }
        empty={
          <EmptyState
            icon={MailOpen}
            text={t(q ? 'roster.noMatch' : 'invitation.empty')}
            action={q ? undefined : importFile}
          />
        }
        renderItem={(invitation) => (
          <Card flush className="p-3" onPress={() => setOpenedId(invitation.id)}>
            <InvitationFacts invitation={invitation} />
          </Card>
        )}
        detail={<Overview />}
      />
      {opened && <InvitationSheet invitation={opened} onClose={() => setOpenedId(undefined)} />}
    </>
  );
}
