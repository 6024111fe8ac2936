import { useLocalSearchParams } from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { View } from 'react-native';

import { call, choosePhotos, type Resource } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, usePages, useRead, useWrite } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { pickDocuments } from '@/platform/documents';
import { newId } from '@/platform/ids';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';

import { keepLinksFresh, kindIcons } from '../kinds';
import { EditorRow } from './editor-row';
import { MoveSheet, ResourceSheet } from './resource-sheets';
import { UploadList } from './upload-list';
import { addUploads, useUploads } from './use-uploads';

const fileTypes = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export function FolderEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const folder = useRead('getFolder', { id }).data;
  const resources = usePages('listResources', { id }, keepLinksFresh);
  const uploads = useUploads(id);
  const [edited, setEdited] = useState<Resource>();
  const [moved, setMoved] = useState<Resource>();

  const addFiles = useWrite(async () => {
    const files = await pickDocuments({ types: fileTypes, multiple: true });
    const titleOf = (name: string) =>
      name
        .replace(/\.\w+$/, '')
        .replaceAll('_', ' ')
        .trim() || name;
    addUploads(
      id,
      files.map((file) => ({ title: titleOf(file.name), file })),
    );
  });
  // The photo library gives no names.
  const addPhotos = useWrite(async () => {
    const before = (resources.data?.length ?? 0) + uploads.length;
    const photos = await choosePhotos(100);
    addUploads(
      id,
      photos.map((file, index) => ({ title: t('board.photoTitle', { number: before + index + 1 }), file })),
    );
  });
  const write = (kind: Resource['kind']) => () => setEdited({ id: newId(), folderId: id, kind, title: '' });
  const additions = [
    { label: t('board.addFiles'), icon: Upload, onPress: addFiles.mutate },
    { label: t('board.addPhotos'), icon: kindIcons.image, onPress: addPhotos.mutate, busy: addPhotos.isPending },
    { label: t('board.addLink'), icon: kindIcons.link, onPress: write('link') },
    { label: t('board.addText'), icon: kindIcons.text, onPress: write('text') },
  ];

  return (
    <>
      <ListScreen
        title={folder?.name ?? t('board.manageFolders')}
        back="/staff/board"
        header={
          folder && (
            <>
              <View className="flex-row flex-wrap gap-2">
                {additions.map((addition) => (
                  <Button
                    key={addition.label}
                    kind="secondary"
                    className="grow basis-2/5"
                    disabled={!isOnline}
                    {...addition}
                  />
                ))}
              </View>
              <Text variant="small" tone="muted">
                {t('board.fileLimits')}
              </Text>
              <UploadList uploads={uploads} />
            </>
          )
        }
        pages={resources}
        renderItem={(resource) => (
          <EditorRow
            id={resource.id}
            title={resource.title}
            subtitle={t(`board.kind.${resource.kind}`)}
            icon={kindIcons[resource.kind]}
            pictureUrl={resource.thumbnailUrl}
            onPress={() => setEdited(resource)}
            siblings={resources.data ?? []}
            menu={[
              { label: t('common.edit'), icon: Pencil, onPress: () => setEdited(resource) },
              { label: t('board.move'), icon: FolderInput, onPress: () => setMoved(resource) },
            ]}
            reorder={(ids) => call('reorderResources', { id, body: { ids } })}
            remove={() => call('deleteResource', { id: resource.id })}
            removalEffect={t('board.deleteEffect')}
          />
        )}
        empty={uploads.length === 0 && <EmptyState icon={FolderOpen} text={t('board.emptyFolder')} />}
      />
      {edited && <ResourceSheet resource={edited} onClose={() => setEdited(undefined)} />}
      {moved && <MoveSheet resource={moved} onClose={() => setMoved(undefined)} />}
    </>
  );
}
