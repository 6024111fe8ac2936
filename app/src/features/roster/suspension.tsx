import { call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { useSendId } from '@/core/send-id';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';

import type { AccountFormProps } from './form-props';

/** Both are decisions of moderation, so they show among its past decisions too. */
export function useStatusChange(targetId: string) {
  const sendOnce = useSendId();
  return (action: 'suspend' | 'reinstate', reason = '') =>
    sendOnce({ action, reason }, (id) =>
      call('decide', { body: { id, action, reason, targetType: 'profile', targetId } }),
    );
}

export function SuspensionForm({ account, onDone }: AccountFormProps) {
  const { t } = useI18n();
  const changeStatus = useStatusChange(account.id);
  const form = useForm({
    initial: { reason: '' },
    limits: limits.DecisionInput,
    draft: `suspension/${account.id}`,
    submit: ({ reason }) => changeStatus('suspend', reason).then(onDone),
  });
  return (
    <>
      <Text tone="muted">{t('roster.suspend.effect', { name: isolate(account.displayName) })}</Text>
      <Field label={t('reports.reason')} hint={t('reports.reason.hint')} multiline rows={2} {...form.field('reason')} />
      <Submit form={form} kind="danger" label={t('action.suspend')} />
    </>
  );
}
