import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { DateTime } from 'luxon';
import { Pressable, View } from 'react-native';

import type { CalendarEvent } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { dayOf, plainDate, useEventWords, weeksOf } from './dates';

const marksPerDay = 3;

interface Props {
  month: DateTime;
  today: string;
  events: CalendarEvent[];
  chosenDay?: string;
  onChooseDay: (day: string | undefined) => void;
  onChooseMonth: (month: DateTime) => void;
}

/** A month at a glance: dots on a phone, and titles on a laptop. */
export function MonthGrid({ month, today, events, chosenDay, onChooseDay, onChooseMonth }: Props) {
  const { t, format } = useI18n();
  const { part } = useEventWords();
  const isWide = useIsWide();
  const held = events.filter(({ state }) => state === 'scheduled').map((event) => ({ ...event, day: dayOf(event) }));
  const weeks = weeksOf(month);

  function renderDay(date: DateTime | undefined, index: number) {
    if (!date) return <View key={index} className="flex-1 px-0.5" />;
    const day = plainDate(date);
    const ofDay = held.filter((event) => event.day === day);
    const isChosen = day === chosenDay;
    return (
      <Pressable
        key={index}
        role="button"
        onPress={() => onChooseDay(isChosen ? undefined : day)}
        className={cx(
          'flex-1 items-center gap-0.5 rounded-md px-0.5 py-0.5',
          isWide ? 'min-h-24' : 'min-h-11',
          isChosen ? 'bg-sunken' : 'hover:bg-ground active:bg-sunken',
        )}
      >
        <View
          role="img"
          aria-label={t('calendar.dayEvents', { day: format.day(day), count: ofDay.length })}
          className={cx('min-h-7 min-w-7 justify-center rounded-full', day === today && 'bg-accent')}
        >
          <Text
            variant={ofDay.length > 0 ? 'label' : 'small'}
            tone={day === today ? 'on-accent' : ofDay.length > 0 ? 'ink' : 'muted'}
            center
          >
            {format.number(date.day)}
          </Text>
        </View>
        <View className={isWide ? 'w-full gap-0.5' : 'flex-row gap-0.5'}>
          {ofDay.slice(0, marksPerDay).map(({ id, title, startsAt }) =>
            isWide ? (
              <View key={id} className="rounded-sm bg-accent-soft px-1 py-0.5">
                <Text variant="caption" tone="accent" numberOfLines={1}>
                  {format.time(startsAt)}
                </Text>
                <Text variant="caption" userText numberOfLines={1}>
                  {title}
                </Text>
              </View>
            ) : (
              <View key={id} className="h-1.5 w-1.5 rounded-full bg-accent" />
            ),
          )}
        </View>
      </Pressable>
    );
  }

  const turn = (months: number) => () => onChooseMonth(month.plus({ months }));
  return (
    <Card flush className={cx('p-1.5', isWide && 'mt-2')}>
      <View className="flex-row items-center">
        <IconButton mirror icon={ChevronLeft} label={t('calendar.previousMonth')} onPress={turn(-1)} />
        <Text variant="title" center className="flex-1" aria-live="polite">
          {format.month(plainDate(month))}
        </Text>
        <IconButton mirror icon={ChevronRight} label={t('calendar.nextMonth')} onPress={turn(1)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weeks[1]?.map((date, index) => (
          <Text key={index} variant="caption" tone="muted" center className="flex-1">
            {date && part(plainDate(date), { weekday: isWide ? 'short' : 'narrow' })}
          </Text>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} className={cx('flex-row', isWide && 'border-t border-line py-0.5')}>
          {week.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}
