import { call, type Task } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useWrite } from '@/core/queries';
import { showToast } from '@/ui/toast';

export function useDeleteTask() {
  const { t } = useI18n();
  const restore = useWrite((task: Task) => call('createTask', { body: task }));
  return useWrite(
    (task: Task) => call('deleteTask', { id: task.id }),
    (_, task) =>
      showToast(t('task.deleted'), 'accent', { label: t('common.undo'), onPress: () => restore.mutate(task) }),
  );
}
