import { router } from 'expo-router';
import { useAtomValue } from 'jotai';

import { useI18n } from '@/core/i18n';
import { useTeam } from '@/core/session/me';
import { wasSignedOutAtom } from '@/core/session/session';
import { LanguageChoice, useTeamHeader } from '@/features/member';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { SignedOutScreen } from './components/signed-out-screen';
import { Summit } from './components/summit';

export function WelcomeScreen() {
  const { t } = useI18n();
  const team = useTeam();
  const wasSignedOut = useAtomValue(wasSignedOutAtom);
  return (
    <SignedOutScreen {...useTeamHeader()}>
      <Summit />
      <Text variant="display" center>
        {t('auth.motto')}
      </Text>
      {wasSignedOut && <Notice tone="accent" text={t('error.unauthorized')} />}
      {team?.ready === false && <Notice tone="accent" text={t('auth.noTeam')} />}
      <Button label={t('auth.join')} onPress={() => router.push('/sign-up')} />
      <Button kind="secondary" label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />
      <LanguageChoice />
      <Button kind="ghost" label={t('member.rules')} onPress={() => router.push('/rules')} />
    </SignedOutScreen>
  );
}
