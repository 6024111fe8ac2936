import { call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { optional } from '@/core/optional';
import { Submit } from '@/core/screens/submit';
import { useSendId } from '@/core/send-id';
import { DueField } from '@/features/due';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';

import { Audience, type AudienceSheetProps } from './audience';

export function AssignSheet({ people, onClose, onSent }: AudienceSheetProps) {
  const { t } = useI18n();
  const sendOnce = useSendId();
  const form = useForm({
    initial: { title: '', dueAt: '' },
    limits: limits.TaskAssignment,
    draft: 'task/assigned',
    async submit({ title, dueAt }) {
      const body = { title, dueAt: optional(dueAt), memberIds: people.map(({ id }) => id) };
      await sendOnce(body, (id) => call('assignTask', { body: { id, ...body } }));
      showToast(t('team.assigned'));
      onSent();
    },
  });
  return (
    <Sheet isOpen title={t('team.assign')} onClose={onClose}>
      <Audience people={people} />
      <Field label={t('task.title')} autoFocus {...form.field('title')} />
      <DueField
        label={t('task.dueAt')}
        value={form.values.dueAt}
        onChange={(date) => form.set('dueAt', date)}
        error={form.errorOf('dueAt')}
      />
      <Submit form={form} label={t('team.assign.send')} />
    </Sheet>
  );
}
