import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import Scale from 'lucide-react-native/icons/scale';

import { useI18n } from '@/core/i18n';
import { Screen } from '@/core/screens/screen';
import { useMe } from '@/core/session/me';
import { AccountSettings } from '@/features/account';
import { PhoneSettings } from '@/features/phone';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

import { LanguageRow } from './components/language-choice';
import { SignOutButton } from './components/sign-out-button';
import { SignedIn } from './components/signed-in';

export function SettingsScreen() {
  const { t } = useI18n();
  const isMember = useMe()?.status === 'approved';
  return (
    <Screen title={t('member.settings')} back="/menu">
      <Card flush>
        <LanguageRow />
        <ListRow icon={Scale} title={t('member.rules')} onPress={() => router.push('/rules')} />
        {isMember && <ListRow icon={Eye} title={t('team.uplineView')} onPress={() => router.push('/upline')} />}
        {isMember && <ListRow icon={Ban} title={t('safety.blockedMembers')} onPress={() => router.push('/blocked')} />}
      </Card>
      {isMember && <PhoneSettings />}
      <AccountSettings />
      <SignedIn>{() => <SignOutButton />}</SignedIn>
    </Screen>
  );
}
