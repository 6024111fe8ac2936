import { router, useLocalSearchParams } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { View } from 'react-native';

import { call, type Contact } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages, useWrite } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { useToday } from '@/features/due';
import { saveFile } from '@/platform/documents';
import { AddButton } from '@/ui/add-button';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { EmptyState } from '@/ui/empty-state';
import { Menu } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { SearchField } from '@/ui/search-field';
import { useIsWide } from '@/ui/theme';

import { ContactDetails } from './contact-details';
import { ContactRow } from './contact-row';
import { ContactSheet } from './contact-sheet';
import { useStatusOptions } from './statuses';

type Filter = 'all' | 'due' | Contact['status'];

/** `/contacts?show=due` opens on those who are due. */
export function ContactsScreen() {
  const { t } = useI18n();
  const isWide = useIsWide();
  const { show } = useLocalSearchParams<{ show?: string }>();
  const [chosenFilter, setFilter] = useState<Filter>(show === 'due' ? 'due' : 'all');
  const [q, setQuery] = useState<string>();
  const [openedId, setOpenedId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);

  // Those who are due cannot be searched, so a search looks through everyone.
  const filter = q && chosenFilter === 'due' ? 'all' : chosenFilter;
  const isDue = filter === 'due';
  const byName = usePages(
    'listContacts',
    { q, status: isDue || filter === 'all' ? undefined : filter },
    { enabled: !isDue },
  );
  const byDate = usePages('listDueContacts', { today: useToday() }, { enabled: isDue });
  const pages = isDue ? byDate : byName;
  const isUnused = filter === 'all' && !q && pages.data?.length === 0;
  const shownId = isWide ? openedId : undefined;

  const exportAll = useWrite(async () => saveFile('contacts.csv', 'text/csv', await call('exportContacts', {})));
  const add = { label: t('contact.add'), onPress: () => setIsAdding(true) };
  const importFile = { label: t('contact.import'), icon: Upload, onPress: () => router.push('/contacts/import') };
  const filters = [
    { value: 'all' as const, label: t('contact.all') },
    ...(q ? [] : [{ value: 'due' as const, label: t('contact.due') }]),
    ...useStatusOptions(),
  ];

  return (
    <>
      <ListScreen
        title={t('shell.contacts')}
        back="/menu"
        width="wide"
        actions={
          <>
            <Menu
              label={t('contact.more')}
              items={[importFile, { label: t('contact.export'), icon: Download, onPress: () => exportAll.mutate() }]}
            />
            <AddButton {...add} />
          </>
        }
        pages={pages}
        header={
          !isUnused && (
            <View className="gap-2">
              {exportAll.isPending && <Notice text={t('contact.exporting')} />}
              <SearchField label={t('contact.search')} onSearch={setQuery} />
              <Chips label={t('contact.status')} options={filters} value={filter} onChange={setFilter} />
            </View>
          )
        }
        empty={
          isUnused ? (
            <View className="items-center">
              <EmptyState icon={BookUser} text={t('contact.empty')} action={add} />
              <Button kind="ghost" className="-mt-10" {...importFile} />
            </View>
          ) : (
            <EmptyState icon={BookUser} text={t(isDue ? 'contact.noneDue' : 'contact.noMatch')} />
          )
        }
        renderItem={(contact) => (
          <ContactRow
            contact={contact}
            isSelected={contact.id === shownId}
            onPress={isWide ? () => setOpenedId(contact.id) : undefined}
          />
        )}
        detail={
          !isUnused &&
          (shownId ? (
            <ContactDetails key={shownId} id={shownId} onDeleted={() => setOpenedId(undefined)} />
          ) : (
            <EmptyState icon={BookUser} text={t('contact.chooseToSee')} />
          ))
        }
      />
      {isAdding && <ContactSheet onClose={() => setIsAdding(false)} onAdded={({ id }) => setOpenedId(id)} />}
    </>
  );
}
