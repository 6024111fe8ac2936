import Trash from 'lucide-react-native/icons/trash';

import { call, limits, type Task } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { optional } from '@/core/optional';
import { useIsOnline } from '@/core/queries';
import { DiscardChanges } from '@/core/screens/discard-changes';
import { Submit } from '@/core/screens/submit';
import { useSendId } from '@/core/send-id';
import { DueField } from '@/features/due';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

interface TaskSheetProps {
  /** Absent for a new one. */
  task?: Task;
  onClose: () => void;
  onSaved: () => void;
  onDelete: (task: Task) => void;
}

export function TaskSheet({ task, onClose, onSaved, onDelete }: TaskSheetProps) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const withId = useSendId();
  const form = useForm({
    initial: { title: task?.title ?? '', dueAt: task?.dueAt ?? '' },
    limits: limits.TaskFields,
    draft: `task/${task?.id ?? 'new'}`,
    async submit({ title, dueAt }) {
      const body = { title, dueAt: optional(dueAt) };
      if (task) await call('updateTask', { id: task.id, body });
      else await withId(body, (id) => call('createTask', { body: { id, ...body } }));
    },
    // The row shows the change before the sheet closes, since an Undo restores what the row holds.
    onShown: onSaved,
  });
  return (
    <Sheet isOpen title={t(task ? 'task.edit' : 'task.add')} onClose={onClose}>
      <Field label={t('task.title')} autoFocus={!task} {...form.field('title')} />
      <DueField
        label={t('task.dueAt')}
        value={form.values.dueAt}
        onChange={(date) => form.set('dueAt', date)}
        error={form.errorOf('dueAt')}
      />
      <Submit form={form} label={t('common.save')} />
      <DiscardChanges form={form} onDone={onClose} />
      {task && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('common.delete')}
          disabled={!isOnline}
          onPress={() => onDelete(task)}
        />
      )}
    </Sheet>
  );
}
