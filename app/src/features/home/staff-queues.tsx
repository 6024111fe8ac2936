import { router } from 'expo-router';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

/** What waits for staff. */
export function StaffQueues() {
  const { t, format } = useI18n();
  const badges = useRead('getBadges', {}).data;
  if (!badges) return null;
  const queues = [
    { href: '/staff/approvals', label: t('home.approvals'), count: badges.approvals },
    { href: '/staff/grading', label: t('home.submissions'), count: badges.submissions },
    { href: '/staff/reports', label: t('shell.reports'), count: badges.reports },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-3">
      {queues.map(({ href, label, count }) => (
        <View key={href} className="grow basis-24">
          <Card onPress={() => router.push(href)} className="grow">
            <Text role="none" variant="display" tone={count > 0 ? 'accent' : 'muted'}>
              {format.number(count)}
            </Text>
            <Text variant="small">{label}</Text>
          </Card>
        </View>
      ))}
    </View>
  );
}
