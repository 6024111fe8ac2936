import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';

import { call, type Notification } from '@/core/api';
import { hasMessage, isolate, useI18n } from '@/core/i18n';
import { useIsOnline, usePages, useWrite } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';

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
      empty={<EmptyState icon={Bell} text={t('notification.empty')} />}
      renderItem={(notification) => (
        <Card flush>
          <ListRow
            icon={kinds[notification.type]?.icon ?? Bell}
            title={wording(notification)}
            subtitle={format.ago(notification.createdAt)}
            trailing={notification.read ? undefined : <Badge tone="accent" label={t('notification.unread')} />}
            onPress={() => open(notification)}
          />
        </Card>
      )}
    />
  );
}
