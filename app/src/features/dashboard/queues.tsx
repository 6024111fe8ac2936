import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { Dashboard } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

const queues = [
  { name: 'approvals', label: 'shell.approvals', icon: UserCheck, href: '/staff/approvals' },
  { name: 'submissions', label: 'shell.grading', icon: ClipboardCheck, href: '/staff/grading' },
  { name: 'reports', label: 'shell.reports', icon: Flag, href: '/staff/reports' },
] as const;

export function Queues({ dashboard, className }: { dashboard: Dashboard; className: string }) {
  const { t, format } = useI18n();
  const countOf = (value: number) => <Badge tone={value > 0 ? 'accent' : 'neutral'} label={format.number(value)} />;
  return (
    <Card flush className={cx('pb-2', className)}>
      <Text variant="title" className="p-4 pb-2">
        {t('dashboard.queues')}
      </Text>
      {queues.map(({ name, label, icon, href }) => {
        const { waiting, oldestAt } = dashboard[name];
        const age = oldestAt ? t('dashboard.oldest', { ago: format.ago(oldestAt) }) : t('dashboard.clear');
        return (
          <ListRow
            key={name}
            icon={icon}
            title={t(label)}
            subtitle={age}
            trailing={countOf(waiting)}
            onPress={() => router.push(href)}
          />
        );
      })}
      <ListRow
        icon={Mail}
        title={t('invitation.title')}
        subtitle={t(dashboard.invitations > 0 ? 'dashboard.unclaimed' : 'dashboard.clear')}
        trailing={countOf(dashboard.invitations)}
        onPress={() => router.push('/staff/invitations')}
      />
    </Card>
  );
}
