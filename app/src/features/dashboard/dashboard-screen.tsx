import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { useMe } from '@/core/session/me';
import { ServerStatus } from '@/features/operations';
import { IconButton } from '@/ui/button';

import { ActivityCard } from './activity-card';
import { Courses } from './courses';
import { Figures } from './figures';
import { Queues } from './queues';

export function DashboardScreen() {
  const { t } = useI18n();
  const isOwner = useMe()?.isOwner;
  return (
    <Screen
      title={t('dashboard.title')}
      back="/menu"
      width="wide"
      actions={
        isOwner && <IconButton icon={Settings} label={t('identity.title')} onPress={() => router.push('/staff/team')} />
      }
    >
      <Loaded query={useRead('getDashboard', {})}>
        {(dashboard) => (
          <>
            <Figures members={dashboard.members} />
            <View className="gap-4 xl:flex-row">
              <ActivityCard className="xl:flex-1" />
              <Queues dashboard={dashboard} className="xl:w-80" />
            </View>
            <ServerStatus />
            <Courses />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
