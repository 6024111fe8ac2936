import { type InfiniteData, useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { call, type Contact, type PageContact } from '@/core/api';
import { queryClient } from '@/core/cache';
import { useI18n } from '@/core/i18n';
import { queryFor, useIsOnline, useWrite } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { DueBadge, useDueShortcuts } from '@/features/due';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chips } from '@/ui/chips';
import { LinkedText } from '@/ui/linked-text';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { ContactSheet } from './contact-sheet';
import { leftToRight } from './reach';
import { ReachButtons } from './reach-buttons';
import { useStatusOptions } from './statuses';

/** A contact opens at once, and offline, from a list that holds it. */
const findListed = (id: string) =>
  ['listContacts', 'listDueContacts']
    .flatMap((list) => queryClient.getQueriesData<InfiniteData<PageContact>>({ queryKey: [list] }))
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((contact) => contact.id === id);

export function ContactDetails({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const query = useQuery({
    ...queryFor('getContact', { id }),
    initialData: () => findListed(id),
    initialDataUpdatedAt: 0,
  });
  return <Loaded query={query}>{(contact) => <Details saved={contact} onDeleted={onDeleted} />}</Loaded>;
}

function Details({ saved, onDeleted }: { saved: Contact; onDeleted: () => void }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const change = useWrite((body: Contact) => call('updateContact', { id: body.id, body }));
  const contact = change.isPending ? change.variables : saved;
  const restore = useWrite((body: Contact) => call('createContact', { body }));
  const remove = useWrite(
    ({ id }: Contact) => call('deleteContact', { id }),
    (_, deleted) => {
      onDeleted();
      showToast(t('contact.deleted'), 'accent', { label: t('common.undo'), onPress: () => restore.mutate(deleted) });
    },
  );

  return (
    <>
      <Card className="gap-4">
        <View className="flex-row items-center gap-4">
          <Avatar name={contact.name} size={64} />
          <View className="flex-1">
            <Text variant="title" userText>
              {contact.name}
            </Text>
            <Text variant="label" tone="muted" selectable>
              {contact.phone ? leftToRight(contact.phone) : t('contact.noPhone')}
            </Text>
          </View>
        </View>
        <ReachButtons contact={contact} />
      </Card>
      <Card className="gap-1">
        <Text variant="label">{t('contact.status')}</Text>
        <Chips
          label={t('contact.status')}
          options={useStatusOptions()}
          value={contact.status}
          disabled={!isOnline}
          onChange={(status) => change.mutate({ ...contact, status })}
        />
        <View className="mt-3 flex-row flex-wrap items-center gap-2">
          <Text variant="label">{t('contact.next')}</Text>
          {contact.nextContactAt && <DueBadge date={contact.nextContactAt} />}
        </View>
        <Chips
          label={t('contact.next')}
          options={[...useDueShortcuts().slice(1), { value: '', label: t('contact.nothingPlanned') }]}
          value={contact.nextContactAt ?? ''}
          disabled={!isOnline}
          onChange={(date) => change.mutate({ ...contact, nextContactAt: date || undefined })}
        />
      </Card>
      {contact.note && (
        <Card className="gap-1.5">
          <Text variant="label">{t('contact.note')}</Text>
          <LinkedText text={contact.note} />
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          className="grow"
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => setIsEditing(true)}
        />
        <Button
          kind="danger"
          className="grow"
          icon={Trash}
          label={t('common.delete')}
          busy={remove.isPending}
          disabled={!isOnline}
          onPress={() => remove.mutate(contact)}
        />
      </View>
      {isEditing && <ContactSheet contact={contact} onClose={() => setIsEditing(false)} />}
    </>
  );
}
