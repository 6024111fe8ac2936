import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Crown from 'lucide-react-native/icons/crown';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';

import { useI18n } from '@/core/i18n';
import { useMe } from '@/core/session/me';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { ExportRow } from './components/export-row';
import { IssuedCodes } from './components/issued-codes';

export function AccountSettings() {
  const { t } = useI18n();
  const me = useMe();
  const deletion = <ListRow icon={Trash} title={t('deletion.title')} onPress={() => router.push('/delete-account')} />;
  if (!me) return <Card flush>{deletion}</Card>;
  return (
    <>
      <Text variant="heading">{t('account.title')}</Text>
      <IssuedCodes />
      <Card flush>
        <ListRow
          icon={AtSign}
          title={t('account.email')}
          subtitle={me.email}
          onPress={() => router.push('/account/email')}
        />
        <ListRow icon={KeyRound} title={t('account.password')} onPress={() => router.push('/account/password')} />
        <ListRow icon={MonitorSmartphone} title={t('devices.title')} onPress={() => router.push('/account/devices')} />
        <ExportRow />
        {deletion}
      </Card>
      {me.isOwner && <OwnerSettings />}
    </>
  );
}

function OwnerSettings() {
  const { t } = useI18n();
  return (
    <>
      <Text variant="heading">{t('owner.title')}</Text>
      <Card flush>
        <ListRow icon={Palette} title={t('identity.title')} onPress={() => router.push('/staff/team')} />
        <ListRow icon={Crown} title={t('handOver.title')} onPress={() => router.push('/staff/members?handOver=1')} />
      </Card>
    </>
  );
}
