import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { DateTime } from 'luxon';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { CalendarEvent } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { useMe } from '@/core/session/me';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';

import { dayOf, monthParameter, plainDate, useNow } from './dates';
import { EventCard } from './event-card';
import { MonthGrid } from './month-grid';

function useMonthEvents(month: DateTime) {
  const [from, to] = [month, month.plus({ months: 1 })].map((edge) => edge.startOf('month').toJSDate().toISOString());
  const { loadMore, ...pages } = usePages('listEvents', { from, to, limit: 100 });
  // The grid needs the whole month.
  useEffect(() => {
    if (!pages.error) loadMore?.();
  }, [loadMore, pages.error]);
  return pages;
}

export function CalendarScreen() {
  const { t, format } = useI18n();
  const isWide = useIsWide();
  const isStaff = useMe()?.role === 'staff';
  const now = useNow();
  const asked = DateTime.fromISO(useLocalSearchParams<{ month?: string }>().month ?? '');
  const month = (asked.isValid ? asked : now).startOf('month');
  const [chosenDay, setChosenDay] = useState<string>();
  const pages = useMonthEvents(month);

  function chooseMonth(next: DateTime) {
    setChosenDay(undefined);
    router.setParams({ month: monthParameter(plainDate(next)) });
  }

  // What is still to come goes first.
  const isOver = (event: CalendarEvent) => DateTime.fromISO(event.endsAt) <= now;
  const listed = pages.data
    ?.filter((event) => !chosenDay || dayOf(event) === chosenDay)
    .sort((a, b) => Number(isOver(a)) - Number(isOver(b)));
  const firstOver = listed?.find(isOver);

  const create = {
    label: t('calendar.new'),
    onPress: () => router.push({ pathname: '/staff/events/new', params: { date: chosenDay } }),
  };
  const nextMonth = { label: t('calendar.seeNextMonth'), onPress: () => chooseMonth(month.plus({ months: 1 })) };
  const grid = (
    <MonthGrid
      month={month}
      today={plainDate(now)}
      events={pages.data ?? []}
      chosenDay={chosenDay}
      onChooseDay={setChosenDay}
      onChooseMonth={chooseMonth}
    />
  );
  const filter = chosenDay && (
    <Notice
      text={format.day(chosenDay)}
      action={{ label: t('calendar.wholeMonth'), onPress: () => setChosenDay(undefined) }}
    />
  );

  return (
    <ListScreen
      title={t('shell.calendar')}
      back={isWide ? undefined : '/menu'}
      actions={
        <>
          {!month.hasSame(now, 'month') && (
            <Button kind="ghost" label={t('calendar.today')} onPress={() => chooseMonth(now)} />
          )}
          {isStaff && (isWide ? <Button icon={Plus} {...create} /> : <IconButton icon={Plus} {...create} />)}
        </>
      }
      header={
        isWide ? (
          filter
        ) : (
          <>
            {grid}
            {filter}
          </>
        )
      }
      detail={grid}
      pages={{ ...pages, data: listed }}
      renderItem={(event) => (
        <View className="gap-3">
          {event === firstOver && (
            <Text variant="heading" tone="muted">
              {t('calendar.past')}
            </Text>
          )}
          <EventCard event={event} />
        </View>
      )}
      empty={
        <EmptyState
          icon={CalendarDays}
          text={t(chosenDay ? 'calendar.emptyDay' : 'calendar.empty')}
          action={isStaff ? create : chosenDay ? undefined : nextMonth}
        />
      }
    />
  );
}
