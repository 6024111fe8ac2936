import { useState } from 'react';

import { call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Submit } from '@/core/screens/submit';
import { beginSession } from '@/core/session/session';
import { RulesText } from '@/features/member';
import { credentials } from '@/platform/credentials';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { NewPasswordField } from './components/account-fields';
import { SignedOutScreen } from './components/signed-out-screen';

export function ForgotPasswordScreen() {
  const { t } = useI18n();
  const recovery = useRead('getRecovery', {});
  return (
    <SignedOutScreen title={t('forgot.title')} back="/sign-in">
      <Loaded query={recovery}>{({ byMail }) => (byMail ? <ByMail /> : <ByOwner />)}</Loaded>
    </SignedOutScreen>
  );
}

function ByOwner() {
  const { t } = useI18n();
  return (
    <>
      <Notice text={t('forgot.byOwner')} />
      <ResetForm email="" />
      <RulesText parts={['contact']} />
    </>
  );
}

function ByMail() {
  const { t } = useI18n();
  const [step, setStep] = useState<'asking' | 'sent' | 'holding'>('asking');
  const [email, setEmail] = useState('');
  const form = useForm({
    initial: { email },
    limits: limits.ForgotInput,
    async submit(body) {
      await call('requestResetCode', { body });
      setEmail(body.email);
      setStep('sent');
    },
  });
  if (step !== 'asking') {
    return (
      <>
        {step === 'sent' && <Notice text={t('forgot.sent')} />}
        <ResetForm email={form.values.email} />
        <Button kind="ghost" label={t('account.code.again')} onPress={() => setStep('asking')} />
      </>
    );
  }
  return (
    <>
      <Text tone="muted">{t('forgot.byMail')}</Text>
      <Field label={t('auth.email')} kind="email" {...form.field('email')} limit={undefined} />
      <Submit form={form} label={t('forgot.send')} />
      <Button kind="ghost" label={t('forgot.hasCode')} onPress={() => setStep('holding')} />
    </>
  );
}

function ResetForm({ email }: { email: string }) {
  const { t } = useI18n();
  const form = useForm({
    initial: { email, code: '', password: '' },
    limits: limits.ResetInput,
    async submit(values) {
      await beginSession(await call('resetPassword', { body: { ...values, ...credentials.delivery } }));
      showToast(t('account.password.done'));
    },
  });
  return (
    <>
      <Field label={t('auth.email')} kind="email" {...form.field('email')} limit={undefined} />
      <Field label={t('account.code')} kind="code" autoComplete="one-time-code" {...form.field('code')} />
      <NewPasswordField label={t('account.password.new')} {...form.field('password')} />
      <Submit form={form} label={t('forgot.submit')} />
    </>
  );
}
