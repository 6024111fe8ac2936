import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { PersonAvatar, useNameOf } from '@/features/community';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';

export function BookingsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const nameOf = useNameOf();
  return (
    <ListScreen
      title={t('calendar.bookings')}
      back={`/events/${id}`}
      pages={usePages('listBookings', { id })}
      renderItem={(person) => (
        <Card flush>
          <ListRow leading={<PersonAvatar person={person} />} title={nameOf(person)} />
        </Card>
      )}
      empty={<EmptyState icon={Users} text={t('calendar.noBookings')} />}
    />
  );
}
