import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';

import { call, type Notification } from '@/core/api';
import { hasMessage, isolate, useI18n } from '@/core/i18n';
import { useIsOnline, usePages, useWrite } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import { kinds, targetOf } from './kinds';

export function NotificationsScreen() {
  const { t, format } = useI18n();
  const pages = usePages('listNotifications', {});
  const isOnline = useIsOnline();
  const read = useWrite((id: string) => call('readNotification', { id }));
  const readAll = useWrite(() => call('readAllNotifications', {}));

  function wording({ type, outcome, actorName = t('community.hiddenMember'), subject = '' }: Notification) {
    const key = outcome ? `notification.${type}.${outcome}` : `notification.${type}`;
    return t(hasMessage(key) ? key : 'notification.unknown', { name: isolate(actorName), subject: isolate(subject) });
  }

  function open(notification: Notification) {
    if (!notification.read && isOnline) read.mutate(notification.id);
    const target = targetOf(notification);
    if (target) router.push(target);
  }

  return (
    <ListScreen
      title={t('notification.title')}
      back="/"
      pages={pages}
      actions={
        pages.data?.some((item) => !item.read) && (
          <IconButton
            icon={CheckCheck}
            label={t('notification.readAll')}
            disabled={!isOnline}
            onPress={() => readAll.mutate()}
          />
        )
      }
      empty={
        <EmptyState
          icon={Bell}
          text={t('notification.empty')}
          action={{ label: t('home.browse'), onPress: () => router.navigate('/courses') }}
        />
      }
      renderItem={(notification) => (
        <Card flush onPress={() => open(notification)} className="flex-row items-center gap-3 p-3">
          <View
            className={cx(
              'h-10 w-10 items-center justify-center rounded-full',
              notification.read ? 'bg-sunken' : 'bg-accent',
            )}
          >
            <Icon icon={kinds[notification.type]?.icon ?? Bell} tone={notification.read ? 'muted' : 'on-accent'} />
          </View>
          <View className="flex-1">
            <Text variant={notification.read ? 'small' : 'label'}>{wording(notification)}</Text>
            <Text variant="small" tone="muted">
              {format.ago(notification.createdAt)}
            </Text>
          </View>
          {!notification.read && (
            <View
              accessible
              role="img"
              aria-label={t('notification.unread')}
              className="h-2.5 w-2.5 rounded-full bg-accent"
            />
          )}
        </Card>
      )}
    />
  );
}
