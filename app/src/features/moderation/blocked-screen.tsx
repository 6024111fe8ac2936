import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';

import { useI18n } from '@/core/i18n';
import { useIsOnline, usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { useNameOf } from '@/features/community';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';

import { useBlocking } from './safety-actions';

export function BlockedScreen() {
  const { t } = useI18n();
  const nameOf = useNameOf();
  const isOnline = useIsOnline();
  const { unblock } = useBlocking();
  return (
    <ListScreen
      title={t('safety.blockedMembers')}
      back="/settings"
      pages={usePages('listBlocks', {})}
      empty={
        <EmptyState
          icon={Ban}
          text={t('safety.blockedMembers.empty')}
          action={{ label: t('safety.seeMembers'), onPress: () => router.navigate('/community/members') }}
        />
      }
      renderItem={(person) => (
        <Card flush>
          <ListRow
            title={nameOf(person)}
            leading={<Avatar name={person.displayName ?? ''} />}
            trailing={
              <Button
                kind="secondary"
                label={t('safety.unblock')}
                disabled={!isOnline}
                onPress={() => unblock(person)}
              />
            }
          />
        </Card>
      )}
    />
  );
}
