import { router } from 'expo-router';
import FolderIcon from 'lucide-react-native/icons/folder';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { call, type Folder, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Submit } from '@/core/screens/submit';
import { newId } from '@/platform/ids';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

import { EditorRow } from './editor-row';

/** A folder without a name is a new one. */
function NameSheet({ folder: { id, name }, onClose }: { folder: Folder; onClose: () => void }) {
  const { t } = useI18n();
  const form = useForm({
    initial: { name },
    limits: limits.FolderName,
    submit: async (body) => {
      await (name ? call('renameFolder', { id, body }) : call('createFolder', { body: { id, ...body } }));
      onClose();
      if (!name) router.push(`/staff/board/${id}`);
    },
  });
  return (
    <Sheet isOpen title={t(name ? 'board.rename' : 'board.newFolder')} onClose={onClose}>
      <Field label={t('board.folderName')} autoFocus {...form.field('name')} />
      <Submit form={form} label={t('common.save')} />
    </Sheet>
  );
}

export function FoldersEditorScreen() {
  const { t } = useI18n();
  const folders = usePages('listFolders', {});
  const [edited, setEdited] = useState<Folder>();
  return (
    <>
      <ListScreen
        title={t('board.manageFolders')}
        back="/board"
        footer={
          <Button icon={Plus} label={t('board.newFolder')} onPress={() => setEdited({ id: newId(), name: '' })} />
        }
        pages={folders}
        renderItem={(folder) => (
          <EditorRow
            id={folder.id}
            title={folder.name}
            subtitle={t('board.count', { count: folder.resourceCount })}
            icon={FolderIcon}
            pictureUrl={folder.coverUrl}
            onPress={() => router.push(`/staff/board/${folder.id}`)}
            siblings={folders.data ?? []}
            menu={[{ label: t('board.rename'), icon: Pencil, onPress: () => setEdited(folder) }]}
            reorder={(ids) => call('reorderFolders', { body: { ids } })}
            remove={() => call('deleteFolder', { id: folder.id })}
            removalEffect={t('board.deleteFolderEffect')}
          />
        )}
        empty={<EmptyState icon={FolderIcon} text={t('board.noFolders')} />}
      />
      {edited && <NameSheet folder={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
