import FolderIcon from 'lucide-react-native/icons/folder';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { call, limits, type Resource } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { usePages, useWrite } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Submit } from '@/core/screens/submit';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { placeholder } from '../placeholder';

type Props = { resource: Resource; onClose: () => void };

/** A resource without a title is a new one. */
export function ResourceSheet({ resource, onClose }: Props) {
  const { t } = useI18n();
  const { id, folderId, kind, title } = resource;
  const initial = { title, url: kind === 'link' ? (resource.url ?? '') : '', text: resource.text ?? '' };
  const form = useForm({
    initial,
    limits: limits.NewResource,
    draft: title ? undefined : `new-${kind}/${folderId}`,
    submit: async (values) => {
      // Only what was changed is sent, which leaves a colleague's other changes alone.
      const changes = Object.entries(values).filter(([name, value]) => value !== initial[name as keyof typeof values]);
      await (title
        ? call('editResource', { id, body: Object.fromEntries(changes) })
        : call('createResource', { id: folderId, body: { id, kind, ...values } }));
      onClose();
    },
  });

  async function leave() {
    // A new resource keeps its draft.
    const wouldLoseText = title && form.isChanged;
    if (!wouldLoseText || (await confirm({ title: t('board.leaveTitle'), action: t('board.leave'), danger: true })))
      onClose();
  }

  return (
    <Sheet isOpen title={t(`board.kind.${kind}`)} onClose={() => void leave()}>
      <Field label={t('board.title')} autoFocus {...form.field('title')} />
      {kind === 'link' && (
        <Field
          label={t('board.address')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={isolate('https://')}
          {...form.field('url')}
        />
      )}
      {kind === 'text' && (
        <>
          <Field
            label={t('board.text')}
            hint={t('board.placeholderHint', { placeholder })}
            multiline
            rows={6}
            {...form.field('text')}
          />
          <Button
            kind="ghost"
            icon={UserRound}
            label={t('board.insertName')}
            onPress={() => form.set('text', form.values.text + placeholder)}
          />
        </>
      )}
      <Submit form={form} label={t('common.save')} />
    </Sheet>
  );
}

export function MoveSheet({ resource, onClose }: Props) {
  const { t } = useI18n();
  const folders = usePages('listFolders', {});
  const move = useWrite((folderId: string) => call('editResource', { id: resource.id, body: { folderId } }), onClose);
  return (
    <Sheet isOpen title={t('board.move')} onClose={onClose}>
      <Loaded query={folders}>
        {(all) =>
          all.length > 1 ? (
            <View className="-mx-4">
              {all
                .filter(({ id }) => id !== resource.folderId)
                .map(({ id, name }) => (
                  <ListRow key={id} icon={FolderIcon} title={name} onPress={() => move.mutate(id)} />
                ))}
            </View>
          ) : (
            <Text tone="muted">{t('board.noOtherFolder')}</Text>
          )
        }
      </Loaded>
      {folders.loadMore && <Button kind="ghost" label={t('common.showMore')} onPress={folders.loadMore} />}
    </Sheet>
  );
}
