import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import type { FolderSummary, Resource } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { Picture } from '@/ui/picture';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';

import { keepLinksFresh } from './kinds';
import { ManageButton, useManage } from './manage-button';
import { ResourceRow, resourceRowsOf } from './resource-row';
import { type Row, rowsOf, TileRow, useColumns } from './tiles';

function FolderTile({ folder }: { folder: FolderSummary }) {
  const { t } = useI18n();
  return (
    <Card flush className="grow" onPress={() => router.push(`/board/${folder.id}`)}>
      {folder.coverUrl ? (
        <Picture url={folder.coverUrl} className="aspect-[4/3] w-full" />
      ) : (
        <View className="aspect-[4/3] w-full items-center justify-center bg-accent-soft">
          <Icon icon={Folder} size={44} tone="accent" />
        </View>
      )}
      <View className="gap-0.5 px-3 py-2.5">
        <Text variant="label" userText>
          {folder.name}
        </Text>
        <Text variant="small" tone="muted">
          {t('board.count', { count: folder.resourceCount })}
        </Text>
      </View>
    </Card>
  );
}

type BoardRow = Row<FolderSummary> | Row<Resource>;

const holdsResources = (row: BoardRow): row is Row<Resource> => 'kind' in row.items[0];

export function BoardScreen() {
  const { t } = useI18n();
  const isWide = useIsWide();
  const columns = useColumns();
  const manage = useManage('/staff/board');
  const [q, setQ] = useState<string>();
  const folders = usePages('listFolders', {}, keepLinksFresh);
  const found = usePages('searchResources', { q }, { ...keepLinksFresh, enabled: Boolean(q) });

  return (
    <ListScreen<BoardRow>
      title={t('shell.board')}
      back={isWide ? undefined : '/menu'}
      actions={<ManageButton action={manage} />}
      header={<SearchField label={t('board.search')} onSearch={setQ} />}
      pages={
        q
          ? { ...found, data: resourceRowsOf(found.data, columns) }
          : { ...folders, data: rowsOf(folders.data, columns) }
      }
      renderItem={(row) =>
        holdsResources(row) ? (
          <ResourceRow row={row} />
        ) : (
          <TileRow>
            {row.items.map((folder) => (
              <FolderTile key={folder.id} folder={folder} />
            ))}
          </TileRow>
        )
      }
      empty={
        q ? (
          <EmptyState icon={Search} text={t('board.nothingFound')} />
        ) : (
          <EmptyState icon={Folder} text={t('board.empty')} action={manage} />
        )
      }
    />
  );
}
