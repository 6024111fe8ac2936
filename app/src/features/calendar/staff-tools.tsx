import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';

import { type CalendarEvent, call } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Submit } from '@/core/screens/submit';
import { Card } from '@/ui/card';
import { Choice } from '@/ui/choice';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

type State = CalendarEvent['state'];

const changes = {
  scheduled: { icon: Undo, label: 'calendar.restore', effect: 'calendar.restoreEffect' },
  cancelled: { icon: CalendarX, label: 'calendar.cancel', effect: 'calendar.cancelEffect' },
  removed: { icon: Trash, label: 'calendar.remove', effect: 'calendar.removeEffect' },
} as const;

export function ScopeChoice({ following, onChange }: { following: boolean; onChange: (following: boolean) => void }) {
  const { t } = useI18n();
  return (
    <View role="radiogroup" aria-label={t('calendar.scope')} className="gap-2">
      <Text variant="label">{t('calendar.scope')}</Text>
      <Choice label={t('calendar.thisDate')} checked={!following} onPress={() => onChange(false)} />
      <Choice label={t('calendar.andFollowing')} checked={following} onPress={() => onChange(true)} />
    </View>
  );
}

interface SheetProps {
  id: string;
  state: State;
  hasFollowing: boolean;
  onClose: () => void;
}

function StateSheet({ id, state, hasFollowing, onClose }: SheetProps) {
  const { t } = useI18n();
  const { label, effect } = changes[state];
  const form = useForm({
    initial: { following: false },
    submit: ({ following }) => call('setEventState', { id, body: { state, following } }).then(onClose),
  });
  return (
    <Sheet isOpen title={t(label)} onClose={onClose}>
      <Text tone="muted">{t(effect)}</Text>
      {hasFollowing && (
        <ScopeChoice following={form.values.following} onChange={(following) => form.set('following', following)} />
      )}
      <Submit form={form} kind={state === 'scheduled' ? 'primary' : 'danger'} label={t('calendar.confirm')} />
    </Sheet>
  );
}

export function StaffTools({ event: { id, state } }: { event: CalendarEvent }) {
  const { t } = useI18n();
  const { data } = useRead('getStaffEvent', { id });
  const [wanted, setWanted] = useState<State>();
  if (!data) return null;
  const offered = {
    scheduled: ['cancelled', 'removed'],
    cancelled: ['scheduled', 'removed'],
    removed: ['scheduled'],
  } as const;

  return (
    <>
      <Text variant="heading" className="mt-2">
        {t('shell.staff')}
      </Text>
      <Card flush>
        <ListRow
          icon={Users}
          title={t('calendar.bookingCount', { count: data.bookingCount })}
          onPress={() => router.push(`/staff/events/${id}/bookings`)}
        />
        <ListRow icon={Pencil} title={t('calendar.edit')} onPress={() => router.push(`/staff/events/${id}`)} />
        {offered[state].map((next) => (
          <ListRow
            key={next}
            icon={changes[next].icon}
            title={t(changes[next].label)}
            onPress={() => setWanted(next)}
          />
        ))}
      </Card>
      {wanted && (
        <StateSheet id={id} state={wanted} hasFollowing={data.hasFollowing} onClose={() => setWanted(undefined)} />
      )}
    </>
  );
}
