import { useLocalSearchParams } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { useI18n } from '@/core/i18n';
import { usePages, useRead } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { EmptyState } from '@/ui/empty-state';

import { keepLinksFresh } from './kinds';
import { ManageButton, useManage } from './manage-button';
import { ResourceRow, resourceRowsOf } from './resource-row';
import { useColumns } from './tiles';

export function FolderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const columns = useColumns();
  const manage = useManage(`/staff/board/${id}`);
  const folder = useRead('getFolder', { id }).data;
  const resources = usePages('listResources', { id }, keepLinksFresh);
  return (
    <ListScreen
      title={folder?.name ?? t('shell.board')}
      back="/board"
      actions={<ManageButton action={manage} />}
      pages={{ ...resources, data: resourceRowsOf(resources.data, columns) }}
      renderItem={(row) => <ResourceRow row={row} />}
      empty={<EmptyState icon={FolderOpen} text={t('board.emptyFolder')} action={manage} />}
    />
  );
}
