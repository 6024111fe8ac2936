import { Redirect, useLocalSearchParams } from 'expo-router';

import { call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { useTeam } from '@/core/session/me';
import { beginSession } from '@/core/session/session';
import { credentials } from '@/platform/credentials';
import { deviceTimeZone } from '@/platform/locale';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';

import { AccountFields, emptyAccount } from './components/account-fields';
import { SignedOutScreen } from './components/signed-out-screen';

export function SetupScreen() {
  const { t, language } = useI18n();
  const token = useLocalSearchParams<{ '#'?: string }>()['#'];
  const team = useTeam();
  const form = useForm({
    initial: { ...emptyAccount, teamName: '', timeZone: deviceTimeZone() },
    limits: limits.SetUpInput,
    submit: async (values) =>
      beginSession(await call('setUp', { body: { ...values, token: token ?? '', language, ...credentials.delivery } })),
  });
  if (team?.ready || !token) return <Redirect href="/" />;
  return (
    <SignedOutScreen title={t('setup.title')}>
      <Text tone="muted">{t('setup.explained')}</Text>
      <Field label={t('setup.teamName')} {...form.field('teamName')} />
      <Field
        label={t('setup.timeZone')}
        hint={t('setup.timeZone.hint')}
        autoCapitalize="none"
        {...form.field('timeZone')}
        limit={undefined}
      />
      <AccountFields field={form.field} />
      <Submit form={form} label={t('setup.submit')} />
    </SignedOutScreen>
  );
}
