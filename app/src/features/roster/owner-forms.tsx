import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { call, limits, type ResetCode } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { copyText } from '@/platform/clipboard';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import type { AccountFormProps } from './form-props';

export function HandOverForm({ account, onDone }: AccountFormProps) {
  const { t } = useI18n();
  const name = isolate(account.displayName);
  const form = useForm({
    initial: { password: '' },
    limits: limits.HandOverInput,
    async submit({ password }) {
      await call('handOver', { body: { memberId: account.id, password } });
      onDone();
      showToast(t('handOver.done', { name }));
    },
  });
  return (
    <>
      <Text>{t('handOver.effect', { name })}</Text>
      <Field label={t('account.password.own')} kind="password" {...form.field('password')} />
      <Submit form={form} kind="danger" label={t('handOver.title')} />
    </>
  );
}

export function ResetCodeForm({ account }: AccountFormProps) {
  const { t, format } = useI18n();
  const [issued, setIssued] = useState<ResetCode>();
  const [isCopied, setIsCopied] = useState(false);
  const form = useForm({
    initial: { password: '' },
    limits: limits.ResetCodeInput,
    submit: ({ password }) => call('issueResetCode', { body: { memberId: account.id, password } }).then(setIssued),
  });
  if (!issued) {
    return (
      <>
        <Text tone="muted">{t('resetCode.explained')}</Text>
        <Field label={t('account.password.own')} kind="password" {...form.field('password')} />
        <Submit form={form} label={t('resetCode.issue')} />
      </>
    );
  }
  return (
    <>
      <Text variant="heading" center userText className="rounded-md bg-accent-soft py-5 tracking-widest">
        {issued.code}
      </Text>
      <Text tone="muted">
        {t('resetCode.next', { email: isolate(account.email), time: format.time(issued.expiresAt) })}
      </Text>
      <Button
        kind="secondary"
        icon={Copy}
        label={t(isCopied ? 'resetCode.copied' : 'resetCode.copy')}
        onPress={() => void copyText(issued.code).then(setIsCopied)}
      />
    </>
  );
}
