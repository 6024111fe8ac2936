import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { call, hasCode, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Submit } from '@/core/screens/submit';
import { beginSession } from '@/core/session/session';
import { useTeamHeader } from '@/features/member';
import { credentials } from '@/platform/credentials';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';

import { AccountFields, emptyAccount } from './components/account-fields';
import { requireConsent, RulesConsent } from './components/rules-consent';
import { SignedOutScreen } from './components/signed-out-screen';

const codeLength = 8;

export function SignUpScreen() {
  const { t, language } = useI18n();
  const invitation = useLocalSearchParams<{ sponsor?: string }>();
  const form = useForm({
    initial: { ...emptyAccount, sponsorCode: invitation.sponsor ?? '', acceptRules: false },
    limits: limits.SignUpInput,
    async submit(values) {
      requireConsent(values);
      await beginSession(await call('signUp', { body: { ...values, language, ...credentials.delivery } }));
    },
  });
  const code = form.values.sponsorCode.replace(/[^\p{L}\p{N}]/gu, '');
  const sponsor = useRead('getSponsor', { code }, { enabled: code.length === codeLength, staleTime: 60_000 });

  return (
    <SignedOutScreen title={t('auth.join')} back="/welcome">
      <TeamCard />
      <AccountFields field={form.field} />
      <Field
        label={t('auth.sponsor')}
        kind="code"
        {...form.field('sponsorCode')}
        limit={undefined}
        hint={sponsor.data && t('auth.sponsor.found', { name: isolate(sponsor.data.displayName) })}
        error={hasCode(sponsor.error, 'not_found') ? t('field.unknown_sponsor') : form.errorOf('sponsorCode')}
      />
      <RulesConsent form={form} />
      <Submit form={form} label={t('auth.createAccount')} />
      <Button kind="ghost" label={t('auth.hasAccount')} onPress={() => router.push('/sign-in')} />
    </SignedOutScreen>
  );
}

/** An invite link skips Welcome, so the form itself says whose team this is. */
function TeamCard() {
  const { t } = useI18n();
  const { title, leading } = useTeamHeader();
  return (
    <Card className="flex-row items-center gap-3 border-accent-soft bg-accent-soft">
      {leading}
      <View className="flex-1">
        <Text variant="title" tone="accent" userText>
          {title}
        </Text>
        <Text variant="small">{t('auth.join.explained')}</Text>
      </View>
    </Card>
  );
}
