import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import type { Task } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { AddButton } from '@/ui/add-button';
import { EmptyState } from '@/ui/empty-state';
import { Segmented } from '@/ui/segmented';
import { SwipeToDelete } from '@/ui/swipe-to-delete';

import { TaskRow } from './task-row';
import { TaskSheet } from './task-sheet';
import { useDeleteTask } from './use-delete-task';

export function TasksScreen() {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const [shown, setShown] = useState<'open' | 'done'>('open');
  const [editing, setEditing] = useState<{ task?: Task }>();
  const pages = usePages('listTasks', { done: shown === 'done' });
  const remove = useDeleteTask();
  const leaving = remove.isPending ? remove.variables.id : undefined;
  const add = { label: t('task.add'), onPress: () => setEditing({}) };

  return (
    <>
      <ListScreen
        title={t('shell.tasks')}
        back="/menu"
        actions={<AddButton {...add} />}
        pages={{ ...pages, data: pages.data?.filter(({ id }) => id !== leaving) }}
        header={
          <Segmented
            value={shown}
            onChange={setShown}
            options={[
              { value: 'open', label: t('task.open') },
              { value: 'done', label: t('task.done') },
            ]}
          />
        }
        empty={
          shown === 'open' ? (
            <EmptyState icon={ListChecks} text={t('task.empty')} action={add} />
          ) : (
            <EmptyState icon={ListChecks} text={t('task.emptyDone')} />
          )
        }
        renderItem={(task) =>
          task.assignedBy ? (
            <TaskRow task={task} />
          ) : (
            <SwipeToDelete onDelete={isOnline ? () => remove.mutate(task) : undefined}>
              <TaskRow task={task} onEdit={() => setEditing({ task })} />
            </SwipeToDelete>
          )
        }
      />
      {editing && (
        <TaskSheet
          task={editing.task}
          onClose={() => setEditing(undefined)}
          onSaved={() => {
            if (!editing.task) setShown('open');
            setEditing(undefined);
          }}
          onDelete={(task) => {
            setEditing(undefined);
            remove.mutate(task);
          }}
        />
      )}
    </>
  );
}
