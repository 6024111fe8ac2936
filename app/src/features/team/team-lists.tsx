import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Person } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { useToday } from '@/features/due';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { SearchField } from '@/ui/search-field';

import { AssignedTaskRow } from './assigned-task';
import { AttentionRow } from './attention-row';
import type { Coaching } from './coaching';
import type { Selection } from './selection';
import { TreeRowView } from './tree-row';
import { type TreeRow, useTree } from './use-tree';

export interface TeamListProps {
  frame: { title: string; actions: ReactNode; footer: ReactNode; detail: ReactNode };
  header: ReactNode;
  coaching: Coaching;
  selection: Selection;
  openId: string | undefined;
  onOpen: (person: Person) => void;
}

function useShowDownline() {
  const { t } = useI18n();
  return { label: t('team.showDownline'), onPress: () => router.setParams({ show: 'tree' }) };
}

function Selecting({ selection, shown }: { selection: Selection; shown: Person[] }) {
  const { t } = useI18n();
  if (shown.length < 2 && !selection.people) return null;
  return (
    <View className="-my-3 flex-row flex-wrap justify-end">
      {selection.people ? (
        <>
          <Button kind="ghost" label={t('team.select.all')} onPress={() => selection.add(shown)} />
          <Button kind="ghost" label={t('common.cancel')} onPress={selection.end} />
        </>
      ) : (
        <Button kind="ghost" icon={ListChecks} label={t('team.select')} onPress={() => selection.add([])} />
      )}
    </View>
  );
}

export function AttentionList({ frame, header, openId, ...row }: TeamListProps) {
  const { t } = useI18n();
  const pages = usePages('listAttention', { today: useToday() });
  return (
    <ListScreen
      {...frame}
      header={
        <>
          {header}
          <Selecting selection={row.selection} shown={pages.data ?? []} />
        </>
      }
      pages={pages}
      empty={<EmptyState icon={PartyPopper} text={t('team.attention.empty')} action={useShowDownline()} />}
      renderItem={(person) => <AttentionRow {...row} person={person} isOpen={person.id === openId} />}
    />
  );
}

export function TreeList({ frame, header, selection, openId, onOpen }: TeamListProps) {
  const { t } = useI18n();
  const [q, setQuery] = useState<string>();
  const tree = useTree();
  const found = usePages('listDownline', { q }, { enabled: q !== undefined });
  const pages = q ? found : tree;
  const coached = (pages.data ?? []).flatMap((row: TreeRow) => ('progress' in row ? [row] : []));
  return (
    <ListScreen<TreeRow>
      {...frame}
      header={
        <>
          {header}
          <SearchField label={t('team.search')} onSearch={setQuery} />
          <Selecting selection={selection} shown={coached} />
        </>
      }
      pages={pages}
      empty={<EmptyState icon={Users} text={t('directory.nobody')} />}
      renderItem={(row) => (
        <TreeRowView
          row={row}
          onToggle={q ? undefined : tree.toggle}
          onOpen={onOpen}
          selection={selection}
          isOpen={row.id === openId}
        />
      )}
    />
  );
}

export function AssignedList({ frame, header, onOpen }: TeamListProps) {
  const { t } = useI18n();
  return (
    <ListScreen
      {...frame}
      header={header}
      pages={usePages('listAssignedTasks', {})}
      empty={<EmptyState icon={ListChecks} text={t('team.tasks.empty')} action={useShowDownline()} />}
      renderItem={(task) => <AssignedTaskRow task={task} onOpenOwner={onOpen} />}
    />
  );
}
