import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { call, type FollowNote, type Person } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages, useWrite } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { LinkedText } from '@/ui/linked-text';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';

import type { Coaching } from './coaching';

export function Notes({ member, coaching }: { member: Person; coaching: Coaching }) {
  const { t, format } = useI18n();
  const pages = usePages('listNotes', { id: member.id });
  const removal = useWrite(({ id }: FollowNote) => call('deleteNote', { id }));

  async function remove(note: FollowNote) {
    if (await confirm({ title: t('team.note.delete'), action: t('common.delete'), danger: true })) removal.mutate(note);
  }

  return (
    <View className="gap-3">
      <View>
        <Text variant="title">{t('team.notes')}</Text>
        <Text variant="small" tone="muted">
          {t('team.note.private')}
        </Text>
      </View>
      <Button kind="secondary" icon={Pencil} label={t('team.note.add')} onPress={() => coaching.note(member)} />
      <Loaded query={pages}>
        {(notes) =>
          notes.map((note) => (
            <Card key={note.id} flush className="px-4 pb-4">
              <View className="-me-3 flex-row items-center">
                <Text variant="caption" tone="muted" className="flex-1">
                  {format.date(note.createdAt)}
                </Text>
                <Menu
                  label={t('team.note.options')}
                  items={[
                    { label: t('common.edit'), icon: Pencil, onPress: () => coaching.note(member, note) },
                    { label: t('common.delete'), icon: Trash, danger: true, onPress: () => void remove(note) },
                  ]}
                />
              </View>
              <LinkedText text={note.text} />
            </Card>
          ))
        }
      </Loaded>
      {pages.loadMore && <Button kind="ghost" label={t('common.showMore')} onPress={pages.loadMore} />}
    </View>
  );
}
