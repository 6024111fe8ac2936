import { router } from 'expo-router';

import { call, hasCode, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { beginSession } from '@/core/session/session';
import { credentials } from '@/platform/credentials';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';

export function SignInForm() {
  const { t, language } = useI18n();
  const form = useForm({
    initial: { email: '', password: '' },
    limits: limits.SignInInput,
    async submit(values) {
      await beginSession(await call('signIn', { body: { ...values, ...credentials.delivery } }));
      // The server words some things, such as levels, in the profile's language. The sign-in stands either way.
      await call('updateMe', { body: { language } }).catch(() => undefined);
    },
  });
  const error = hasCode(form.failure, 'unreachable') ? t('auth.unreachable') : form.error;
  return (
    <>
      <Field label={t('auth.email')} kind="email" {...form.field('email')} limit={undefined} />
      <Field label={t('auth.password')} kind="password" {...form.field('password')} />
      <Submit form={{ ...form, error }} label={t('auth.signIn')} />
      <Button kind="ghost" label={t('forgot.title')} onPress={() => router.push('/forgot-password')} />
    </>
  );
}
