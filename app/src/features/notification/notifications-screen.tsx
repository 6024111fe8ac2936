import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { call, type Notification } from '@/core/api';
import { hasMessage, isolate, useI18n } from '@/core/i18n';
import { usePages, useWrite } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';

// Partial, because a newer server may send other types.
const kinds: Partial<Record<Notification['type'], { icon: typeof Bell; target: (id: string) => string }>> = {
  approval: { icon: UserCheck, target: () => '/courses' },
  grade: { icon: ClipboardCheck, target: (id) => `/lessons/${id}/assignment` },
  certificate: { icon: Award, target: (id) => `/courses/${id}` },
  signup: { icon: UserPlus, target: () => '/staff/approvals' },
  submission: { icon: ClipboardCheck, target: () => '/staff/grading' },
};

export function NotificationsScreen() {
  const { t, format } = useI18n();
  const pages = usePages('listNotifications', {});
  const read = useWrite((id: string) => call('readNotification', { id }));
  const readAll = useWrite(() => call('readAllNotifications', {}));

  function wording({ type, outcome, actorName = '', subject = '' }: Notification) {
    const key = outcome ? `notification.${type}.${outcome}` : `notification.${type}`;
    return t(hasMessage(key) ? key : 'notification.unknown', { name: isolate(actorName), subject: isolate(subject) });
  }

  function open(notification: Notification) {
    if (!notification.read) read.mutate(notification.id);
    const target = kinds[notification.type]?.target(notification.targetId);
    if (target) router.push(target);
  }

  return (
    <ListScreen
      title={t('notification.title')}
      back="/"
      pages={pages}
      actions={
        pages.data?.some((item) => !item.read) && (
          <IconButton icon={CheckCheck} label={t('notification.readAll')} onPress={() => readAll.mutate()} />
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
