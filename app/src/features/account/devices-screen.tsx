import { Redirect } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { call, type Device } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, usePages, useWrite } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { useMeQuery } from '@/core/session/me';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

export function DevicesScreen() {
  return useMeQuery().isSignedIn ? <Devices /> : <Redirect href="/welcome" />;
}

function Devices() {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const pages = usePages('listDevices', {});
  const signOut = useWrite(({ id }: { id?: string }) =>
    id ? call('signOutDevice', { id }) : call('signOutOtherDevices', {}),
  );

  async function ask(title: string, id?: string) {
    if (await confirm({ title, message: t('devices.signOut.effect'), action: t('devices.signOut.action') }))
      signOut.mutate({ id });
  }

  return (
    <ListScreen
      title={t('devices.title')}
      back="/settings"
      pages={pages}
      header={<Text tone="muted">{t('devices.explained')}</Text>}
      empty={null}
      renderItem={(device) => <DeviceCard device={device} onSignOut={(title) => void ask(title, device.id)} />}
      footer={
        pages.data?.some(({ isCurrent }) => !isCurrent) ? (
          <Button
            kind="secondary"
            label={t('devices.signOutOthers')}
            busy={signOut.isPending}
            disabled={!isOnline}
            onPress={() => void ask(t('devices.signOutOthers'))}
          />
        ) : undefined
      }
    />
  );
}

function DeviceCard({ device, onSignOut }: { device: Device; onSignOut: (title: string) => void }) {
  const { t, format } = useI18n();
  const isOnline = useIsOnline();
  const { system, browser } = device;
  const name =
    system && browser ? t('devices.browser', { browser, system }) : system || browser || t('devices.unknown');
  const signOutLabel = t('devices.signOut', { name });
  return (
    <Card className="flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-md bg-accent-soft">
        <Icon icon={['Android', 'iOS'].includes(system) ? Smartphone : Monitor} tone="accent" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{name}</Text>
        {device.isCurrent ? (
          <Badge tone="accent" label={t('devices.current')} />
        ) : (
          <Text variant="small">{t('devices.lastUsed', { when: format.ago(device.lastUsedAt) })}</Text>
        )}
        <Text variant="small" tone="muted">
          {t('devices.since', { date: format.date(device.signedInAt) })}
        </Text>
      </View>
      {!device.isCurrent && (
        <IconButton
          mirror
          icon={LogOut}
          label={signOutLabel}
          disabled={!isOnline}
          onPress={() => onSignOut(signOutLabel)}
        />
      )}
    </Card>
  );
}
