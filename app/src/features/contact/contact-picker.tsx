import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import { useState } from 'react';
import { View } from 'react-native';

import type { Contact } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ReadState } from '@/core/screens/loaded';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';

import { leftToRight } from './reach';
import { useNumberingPlans } from './reach-buttons';

interface ContactPickerProps {
  isOpen: boolean;
  onClose: () => void;
  /** The picker stays open until the caller closes it. */
  onPick: (contact: Contact) => void;
}

export function ContactPicker({ isOpen, ...props }: ContactPickerProps) {
  const { t } = useI18n();
  return (
    <Sheet title={t('contact.choose')} isOpen={isOpen} onClose={props.onClose}>
      {isOpen && <Choices {...props} />}
    </Sheet>
  );
}

function Choices({ onClose, onPick }: Omit<ContactPickerProps, 'isOpen'>) {
  const { t } = useI18n();
  const [q, setQuery] = useState<string>();
  const pages = usePages('listContacts', { q });
  useNumberingPlans();

  function leaveForContacts() {
    onClose();
    router.push('/contacts');
  }

  return (
    <>
      <SearchField label={t('contact.search')} onSearch={setQuery} />
      <ReadState query={pages} />
      {pages.data?.length === 0 && (
        <EmptyState
          icon={BookUser}
          text={t(q ? 'contact.noMatch' : 'contact.empty')}
          action={q ? undefined : { label: t('contact.add'), onPress: leaveForContacts }}
        />
      )}
      <View className="-mx-4">
        {pages.data?.map((contact) => (
          <ListRow
            key={contact.id}
            title={contact.name}
            subtitle={contact.phone ? leftToRight(contact.phone) : t('contact.noPhone')}
            leading={<Avatar name={contact.name} />}
            onPress={() => onPick(contact)}
          />
        ))}
      </View>
      {pages.loadMore && <Button kind="ghost" label={t('common.showMore')} onPress={pages.loadMore} />}
    </>
  );
}
