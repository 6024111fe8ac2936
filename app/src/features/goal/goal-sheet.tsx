import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { ApiError, call, type Goal, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { useIsOnline, useWrite } from '@/core/queries';
import { DiscardChanges } from '@/core/screens/discard-changes';
import { Submit } from '@/core/screens/submit';
import { useSendId } from '@/core/send-id';
import { Button } from '@/ui/button';
import { parseWholeNumber } from '@/ui/characters';
import { DateField } from '@/ui/date-field';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';

interface Typed {
  title: string;
  target: string;
  /** Absent until it is typed in, so that an edit of the title keeps the steps made meanwhile. */
  current?: string;
  deadline: string;
}

function read({ title, deadline, ...typed }: Typed) {
  const target = parseWholeNumber(typed.target);
  const current = typed.current === undefined ? undefined : parseWholeNumber(typed.current.trim() || '0');
  const fields: ApiError['fields'] = [];
  if (target === undefined) fields.push({ field: 'target', code: typed.target.trim() ? 'bad_value' : 'required' });
  if (current === undefined && typed.current !== undefined) fields.push({ field: 'current', code: 'bad_value' });
  if (!deadline) fields.push({ field: 'deadline', code: 'required' });
  if (target === undefined || fields.length > 0) throw new ApiError({ code: 'invalid', fields });
  return { title, target, current, deadline };
}

export function GoalSheet({ goal, onClose }: { goal?: Goal; onClose: () => void }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const withId = useSendId();
  const form = useForm<Typed>({
    initial: { title: goal?.title ?? '', target: String(goal?.target ?? ''), deadline: goal?.deadline ?? '' },
    limits: { title: limits.GoalFields.title },
    draft: `goal/${goal?.id ?? 'new'}`,
    async submit(typed) {
      const body = read(typed);
      if (goal) await call('updateGoal', { id: goal.id, body });
      else await withId(body, (id) => call('createGoal', { body: { id, ...body } }));
    },
    // The card shows the change before the sheet closes, since the next edit starts from the card.
    onShown: onClose,
  });
  const restore = useWrite((deleted: Goal) => call('createGoal', { body: deleted }));
  const remove = useWrite(
    (id: string) => call('deleteGoal', { id }),
    (deleted) => {
      onClose();
      showToast(t('goal.deleted'), 'accent', { label: t('common.undo'), onPress: () => restore.mutate(deleted) });
    },
  );

  return (
    <Sheet isOpen title={t(goal ? 'goal.edit' : 'goal.add')} onClose={onClose}>
      <Field label={t('goal.title')} autoFocus={!goal} {...form.field('title')} />
      <View className="flex-row flex-wrap gap-3">
        <Field kind="number" label={t('goal.target')} className="grow basis-36" {...form.field('target')} />
        <Field
          kind="number"
          label={t('goal.current')}
          className="grow basis-36"
          value={form.values.current ?? String(goal?.current ?? 0)}
          onChangeText={(text) => form.set('current', text)}
          error={form.errorOf('current')}
          onSubmit={form.send}
          selectTextOnFocus
        />
      </View>
      <DateField
        mode="date"
        label={t('goal.deadline')}
        value={form.values.deadline}
        onChange={(date) => form.set('deadline', date)}
        error={form.errorOf('deadline')}
      />
      <Submit form={form} label={t('common.save')} />
      <DiscardChanges form={form} onDone={onClose} />
      {goal && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('common.delete')}
          busy={remove.isPending}
          disabled={!isOnline}
          onPress={() => remove.mutate(goal.id)}
        />
      )}
    </Sheet>
  );
}
