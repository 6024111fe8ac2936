import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ApiError, call, hasCode, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Submit } from '@/core/screens/submit';
import { beginSession } from '@/core/session/session';
import { LanguageChoice, RulesText } from '@/features/member';
import { credentials } from '@/platform/credentials';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { AccountFields, emptyAccount } from './components/account-fields';
import { SignedOutScreen } from './components/signed-out-screen';

const codeLength = 8;

export function SignUpScreen() {
  const { t, language } = useI18n();
  const invitation = useLocalSearchParams<{ sponsor?: string }>();
  const [isReadingRules, setIsReadingRules] = useState(false);
  const form = useForm({
    initial: { ...emptyAccount, sponsorCode: invitation.sponsor ?? '', acceptRules: false },
    limits: limits.SignUpInput,
    async submit(values) {
      if (!values.acceptRules)
        throw new ApiError({ code: 'invalid', fields: [{ field: 'acceptRules', code: 'required' }] });
      await beginSession(await call('signUp', { body: { ...values, language, ...credentials.delivery } }));
    },
  });
  const code = form.values.sponsorCode.replace(/[^\p{L}\p{N}]/gu, '');
  const sponsor = useRead('getSponsor', { code }, { enabled: code.length === codeLength, staleTime: 60_000 });

  return (
    <SignedOutScreen title={t('auth.join')} back="/welcome">
      <AccountFields field={form.field} />
      <Field
        label={t('auth.sponsor')}
        kind="code"
        {...form.field('sponsorCode')}
        limit={undefined}
        hint={sponsor.data && t('auth.sponsor.found', { name: isolate(sponsor.data.displayName) })}
        error={hasCode(sponsor.error, 'not_found') ? t('field.unknown_sponsor') : form.errorOf('sponsorCode')}
      />
      <Choice
        role="checkbox"
        label={t('auth.acceptRules')}
        checked={form.values.acceptRules}
        onPress={() => form.set('acceptRules', !form.values.acceptRules)}
      />
      {form.errorOf('acceptRules') ? (
        <Text variant="small" tone="danger">
          {t('auth.acceptRules.missing')}
        </Text>
      ) : null}
      <Button kind="ghost" label={t('auth.readRules')} onPress={() => setIsReadingRules(true)} />
      <Submit form={form} label={t('auth.createAccount')} />
      <LanguageChoice />
      <Sheet title={t('member.rules')} isOpen={isReadingRules} onClose={() => setIsReadingRules(false)}>
        <RulesText />
      </Sheet>
    </SignedOutScreen>
  );
}
