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
  ] as const;
  return (
    <View className="flex-row gap-4">
      {queues.map(({ href, label, count }) => (
        <View key={href} className="flex-1">
          <Card onPress={() => router.push(href)} className="grow">
            <Text variant="display" tone={count > 0 ? 'accent' : 'muted'}>
              {format.number(count)}
            </Text>
            <Text variant="small">{label}</Text>
          </Card>
        </View>
      ))}
    </View>
  );
}
