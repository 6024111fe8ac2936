import { Redirect, router } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import { View } from 'react-native';

import type { Me } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Screen } from '@/core/screens/screen';
import { AccountSettings } from '@/features/account';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { LanguageRow } from './components/language-choice';
import { RulesText } from './components/rules-text';
import { SignOutButton } from './components/sign-out-button';
import { SignedIn } from './components/signed-in';
import { useTeamHeader } from './components/team-header';

export function WaitingScreen() {
  return (
    <Screen {...useTeamHeader()} width="narrow">
      <SignedIn>
        {(me) => (me.status === 'approved' ? <Redirect href="/" /> : <Status me={me} status={me.status} />)}
      </SignedIn>
      <SignOutButton />
    </Screen>
  );
}

function Status({ me, status }: { me: Me; status: Exclude<Me['status'], 'approved'> }) {
  const { t } = useI18n();
  const { refetch, isFetching } = useRead('getMe', {}, { refetchInterval: 30_000, staleTime: 1000 });
  const isPending = status === 'pending';
  return (
    <>
      <Card className="items-center gap-3 py-8">
        <View className={isPending ? 'rounded-full bg-accent-soft p-5' : 'rounded-full bg-danger-soft p-5'}>
          <Icon icon={isPending ? Hourglass : CircleSlash} size={32} tone={isPending ? 'accent' : 'danger'} />
        </View>
        <Text variant="title" center>
          {t(`waiting.${status}`)}
        </Text>
        {isPending ? (
          <Text tone="muted" center>
            {t('waiting.pending.explained', { name: isolate(me.displayName) })}
          </Text>
        ) : (
          <Text userText center>
            {me.rejectReason}
          </Text>
        )}
        {isPending && me.sponsorName ? (
          <Badge tone="accent" label={t('approvals.recruitOf', { name: isolate(me.sponsorName) })} />
        ) : null}
        {status === 'rejected' && (
          <Text variant="small" tone="muted" center>
            {t('waiting.rejected.next')}
          </Text>
        )}
        <Button label={t('waiting.refresh')} busy={isFetching} onPress={() => void refetch()} />
      </Card>
      {!isPending && <RulesText parts={['contact']} />}
      <Card flush>
        {status !== 'suspended' && (
          <>
            <ListRow
              leading={<Avatar name={me.displayName} url={me.avatarUrl} size={36} />}
              title={t('member.profile')}
              subtitle={me.avatarUrl && me.bio ? undefined : t('waiting.profile')}
              onPress={() => router.push('/profile')}
            />
            <LanguageRow />
          </>
        )}
        <ListRow icon={Scale} title={t('member.rules')} onPress={() => router.push('/rules')} />
      </Card>

      <AccountSettings />
    </>
  );
}
