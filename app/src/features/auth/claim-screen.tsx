import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { call, hasCode, type InvitedPerson, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { describeError, isolate, setLanguage, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Submit } from '@/core/screens/submit';
import { accountAtom, beginSession } from '@/core/session/session';
import { SignOutButton, useTeamHeader } from '@/features/member';
import { credentials } from '@/platform/credentials';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { AccountFields } from './components/account-fields';
import { Entrance } from './components/entrance';
import { requireConsent, RulesConsent } from './components/rules-consent';

interface ClaimProps {
  token: string;
  onClaimed: () => void;
}

export function ClaimScreen() {
  const { t } = useI18n();
  const header = useTeamHeader();
  const token = useLocalSearchParams<{ '#'?: string }>()['#'];
  const isSignedIn = useAtomValue(accountAtom) !== null;
  const [hasClaimed, setHasClaimed] = useState(false);
  if (!token || (isSignedIn && hasClaimed)) return <Redirect href="/" />;
  return (
    <Entrance {...header}>
      {isSignedIn ? (
        <>
          <Notice text={t('claim.signedIn')} action={{ label: t('shell.home'), onPress: () => router.replace('/') }} />
          <SignOutButton />
        </>
      ) : (
        <Claim token={token} onClaimed={() => setHasClaimed(true)} />
      )}
    </Entrance>
  );
}

function Claim(props: ClaimProps) {
  const { t } = useI18n();
  const query = useRead('openInvitation', { body: { token: props.token } }, { staleTime: Infinity });
  if (hasCode(query.error, 'bad_invitation', 'invitation_expired')) {
    const signIn = { label: t('auth.signIn'), onPress: () => router.replace('/sign-in') };
    return <EmptyState icon={Unlink} text={describeError(query.error)} action={signIn} />;
  }
  return <Loaded query={query}>{(invited) => <ClaimForm key={props.token} {...props} invited={invited} />}</Loaded>;
}

function ClaimForm({ token, invited, onClaimed }: ClaimProps & { invited: InvitedPerson }) {
  const { t, language, isRtl } = useI18n();
  const form = useForm({
    initial: { displayName: invited.displayName, email: invited.email, password: '', acceptRules: false },
    limits: limits.ClaimInput,
    async submit(values) {
      requireConsent(values);
      const tokens = await call('claimInvitation', { body: { ...values, token, language, ...credentials.delivery } });
      onClaimed();
      await beginSession(tokens);
    },
  });
  // A phone reloads to turn around, and would then undo the person's own choice.
  const greet = useEffectEvent(() => {
    if (Platform.OS === 'web' || isRtl === (invited.language === 'ar'))
      setLanguage(invited.language).catch(console.warn);
  });
  useEffect(() => greet(), []);

  return (
    <>
      <Text variant="title">{t('claim.welcome', { name: isolate(invited.displayName) })}</Text>
      <Text tone="muted">{t('claim.explained')}</Text>
      {invited.sponsorName ? <Notice text={t('auth.sponsor.found', { name: isolate(invited.sponsorName) })} /> : null}
      <AccountFields field={form.field} />
      {form.errorOf('email') === t('field.email_taken') && <Notice text={t('claim.emailTaken')} />}
      <RulesConsent form={form} />
      <Submit form={form} label={t('claim.submit')} />
    </>
  );
}
