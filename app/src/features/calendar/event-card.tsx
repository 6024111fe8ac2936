import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Radio from 'lucide-react-native/icons/radio';
import Users from 'lucide-react-native/icons/users';
import { DateTime } from 'luxon';
import { View } from 'react-native';

import type { CalendarEvent } from '@/core/api';
import { queryClient } from '@/core/cache';
import { useI18n } from '@/core/i18n';
import { queryFor, setRead } from '@/core/queries';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import { phaseOf, useEventWords, useNow } from './dates';

type Props = { event: CalendarEvent; phase: ReturnType<typeof phaseOf> };

export function DateTile({ event, phase }: Props) {
  const { format } = useI18n();
  const { part } = useEventWords();
  const isOff = phase === 'over' || phase === 'cancelled';
  const tone = isOff ? 'muted' : 'on-accent';
  return (
    <View className={cx('min-h-16 min-w-16 justify-center rounded-md px-1.5', isOff ? 'bg-sunken' : 'bg-accent')}>
      <Text variant="title" role="none" tone={tone} center>
        {format.number(DateTime.fromISO(event.startsAt).day)}
      </Text>
      <Text variant="caption" tone={tone} center>
        {part(event.startsAt, { month: 'short' })}
      </Text>
    </View>
  );
}

export function EventBadges({ event, phase }: Props) {
  const { t } = useI18n();
  const isLive = event.kind === 'live';
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge icon={isLive ? Radio : Users} label={t(isLive ? 'calendar.live' : 'calendar.meeting')} />
      {phase === 'now' && <Badge tone="accent" label={t('calendar.underWay')} />}
      {phase === 'cancelled' && <Badge tone="danger" label={t('calendar.cancelled')} />}
      {event.booked && phase !== 'cancelled' && <Badge tone="accent" icon={Check} label={t('calendar.booked')} />}
    </View>
  );
}

function openEvent(event: CalendarEvent) {
  const { id } = event;
  // A card holds the whole event, so its detail shows at once, and offline too.
  if (!queryClient.getQueryData(queryFor('getEvent', { id }).queryKey)) setRead('getEvent', { id }, event);
  router.push(`/events/${id}`);
}

/** An event in a list or on Home. It leads to its detail. */
export function EventCard({ event }: { event: CalendarEvent }) {
  const { part, hours } = useEventWords();
  const phase = phaseOf(event, useNow());
  return (
    <Card flush className="flex-row items-start gap-3 p-3" onPress={() => openEvent(event)}>
      <DateTile event={event} phase={phase} />
      <View className="flex-1 gap-1">
        <Text variant="label" userText className={phase === 'cancelled' ? 'line-through' : undefined}>
          {event.title}
        </Text>
        <Text variant="small" tone="muted">
          {`${part(event.startsAt, { weekday: 'long' })} · ${hours(event)}`}
        </Text>
        <EventBadges event={event} phase={phase} />
      </View>
    </Card>
  );
}
