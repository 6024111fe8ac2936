import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';

import { useI18n } from '@/core/i18n';
import { useTeam } from '@/core/session/me';
import { endReasonAtom } from '@/core/session/session';
import { useTeamHeader } from '@/features/member';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';

import { SignedOutScreen } from './components/signed-out-screen';
import { Summit } from './components/summit';

export function WelcomeScreen() {
  const { t } = useI18n();
  const team = useTeam();
  const isWide = useIsWide();
  const endReason = useAtomValue(endReasonAtom);
  return (
    <SignedOutScreen {...useTeamHeader()}>
      {isWide ? (
        <Offers />
      ) : (
        <>
          <Summit />
          <Text variant="display" aria-level={2} center>
            {t('auth.motto')}
          </Text>
        </>
      )}
      {endReason && <Notice tone="accent" text={t(`error.${endReason}`)} />}
      {team?.ready === false && <Notice tone="accent" text={t('auth.noTeam')} />}
      <Button label={t('auth.join')} onPress={() => router.push('/sign-up')} />
      <Button kind="secondary" label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />

      <Button kind="ghost" label={t('member.rules')} onPress={() => router.push('/rules')} />
    </SignedOutScreen>
  );
}

function Offers() {
  const { t } = useI18n();
  return (
    <Card flush className="my-4 py-2">
      <ListRow icon={BookOpen} title={t('shell.courses')} subtitle={t('auth.offer.courses')} />
      <ListRow icon={Users} title={t('shell.community')} subtitle={t('auth.offer.community')} />
      <ListRow icon={ListChecks} title={t('shell.tools')} subtitle={t('auth.offer.tools')} />
    </Card>
  );
}
