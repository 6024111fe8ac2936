import { router } from 'expo-router';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { Screen } from '@/core/screens/screen';
import { useMe } from '@/core/session/me';
import { Avatar } from '@/ui/avatar';
import { Count } from '@/ui/badge';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import {
  type Destination,
  notificationsDestination,
  personalDestinations,
  staffDestinations,
  toolDestinations,
  useCounts,
} from './destinations';

export function MenuScreen() {
  const { t } = useI18n();
  const me = useMe();
  const countAt = useCounts();
  if (!me) return null;

  const rowTo = (destination: Destination, index: number) => (
    <View key={destination.href} className={index > 0 ? 'border-t border-line' : undefined}>
      <ListRow
        title={t(destination.label)}
        icon={destination.icon}
        trailing={countAt(destination) > 0 && <Count value={countAt(destination)} />}
        onPress={() => router.push(destination.href)}
      />
    </View>
  );

  return (
    <Screen title={t('shell.menu')} back="/">
      <Card flush>
        <ListRow
          title={me.displayName}
          subtitle={t('shell.profile')}
          leading={<Avatar name={me.displayName} url={me.avatarUrl} size={56} />}
          onPress={() => router.push('/profile')}
        />
      </Card>
      <Card flush>{[notificationsDestination, ...toolDestinations].map(rowTo)}</Card>
      {me.role === 'staff' && (
        <View className="gap-2 pt-2">
          <Text variant="title">{t('shell.staff')}</Text>
          <Card flush>{staffDestinations.map(rowTo)}</Card>
        </View>
      )}
      <Card flush>{personalDestinations.map(rowTo)}</Card>
    </Screen>
  );
}
