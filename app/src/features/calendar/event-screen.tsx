import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Video from 'lucide-react-native/icons/video';
import { DateTime } from 'luxon';
import { View } from 'react-native';

import { type CalendarEvent, call } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { openLink } from '@/core/links';
import { useIsOnline, useRead, useWrite } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { useMe } from '@/core/session/me';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { LinkedText } from '@/ui/linked-text';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { AddToCalendar } from './add-to-calendar';
import { cityOf, phaseOf, useEventWords, useNow } from './dates';
import { DateTile, EventBadges } from './event-card';
import { StaffTools } from './staff-tools';

function EventDetail({ event }: { event: CalendarEvent }) {
  const { t, format } = useI18n();
  const { hours } = useEventWords();
  const isOnline = useIsOnline();
  const now = useNow();
  const phase = phaseOf(event, now);
  const booking = useWrite((isWanted: boolean) => call(isWanted ? 'bookEvent' : 'unbookEvent', { id: event.id }));
  const booked = booking.isPending ? booking.variables : event.booked;
  const isAboutToStart = DateTime.fromISO(event.startsAt) <= now.plus({ minutes: 15 });

  return (
    <>
      <Card className="gap-4">
        <View className="flex-row items-center gap-4">
          <DateTile event={event} phase={phase} />
          <View className="flex-1 gap-0.5">
            <Text variant="heading">{format.day(event.startsAt)}</Text>
            <Text variant="label">{hours(event)}</Text>
            <Text variant="small" tone="muted">
              {t('calendar.localTime', { city: isolate(cityOf(now.zoneName)) })}
            </Text>
          </View>
        </View>
        <EventBadges event={{ ...event, booked }} phase={phase} />
        {event.weekly && (
          <View className="flex-row items-center gap-2">
            <Icon icon={Repeat} size={16} tone="muted" />
            <Text variant="small" tone="muted" className="flex-1">
              {t('calendar.inSeries')}
            </Text>
          </View>
        )}
        {event.description ? <LinkedText text={event.description} /> : null}
      </Card>
      {phase === 'cancelled' && <Notice tone="danger" text={t('calendar.wasCancelled')} />}
      {phase === 'over' && <Notice text={t('calendar.isOver')} />}
      {phase === 'coming' && (
        <View className="gap-1.5">
          <Button
            kind={booked || isAboutToStart ? 'secondary' : 'primary'}
            icon={booked ? BellOff : Bell}
            label={t(booked ? 'calendar.unbook' : 'calendar.book')}
            disabled={!isOnline}
            onPress={() => !booking.isPending && booking.mutate(!booked)}
          />
          <Text variant="small" tone="muted" center>
            {t(isOnline ? 'calendar.reminders' : 'common.offline')}
          </Text>
        </View>
      )}
      {/* A call often runs past its planned end. */}
      {phase !== 'cancelled' && (
        <Button
          kind={phase !== 'over' && (booked || isAboutToStart) ? 'primary' : 'secondary'}
          icon={Video}
          label={t('calendar.join')}
          onPress={() => openLink(event.videoLink)}
        />
      )}
      {(phase === 'coming' || phase === 'now') && <AddToCalendar key={event.revision} event={event} />}
    </>
  );
}

export function EventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const isStaff = useMe()?.role === 'staff';
  const query = useRead('getEvent', { id });
  return (
    <Screen title={query.data?.title ?? t('shell.calendar')} back="/calendar">
      <Loaded query={query}>
        {(event) => (
          <>
            <EventDetail event={event} />
            {isStaff && <StaffTools event={event} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
