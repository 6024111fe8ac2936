import { DateTime } from 'luxon';
import { useEffect, useState } from 'react';

import type { CalendarEvent } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { localeOf } from '@/core/i18n/language';

const tickMs = 30_000;

/** The time, kept current while a screen stays open. */
export function useNow() {
  const [now, setNow] = useState(() => DateTime.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(DateTime.now()), tickMs);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function phaseOf(event: CalendarEvent, now: DateTime) {
  if (event.state !== 'scheduled') return 'cancelled';
  if (DateTime.fromISO(event.endsAt) <= now) return 'over';
  return DateTime.fromISO(event.startsAt) <= now ? 'now' : 'coming';
}

export const plainDate = (day: DateTime) => day.toISODate() ?? '';

/** The day on which an event starts, in the device's zone. */
export const dayOf = (event: CalendarEvent) => plainDate(DateTime.fromISO(event.startsAt));

export const monthParameter = (day: string) => day.slice(0, 7);

/** The rows of a month's grid, from Monday, with gaps for the days of other months. */
export function weeksOf(month: DateTime) {
  const days = month.endOf('month').day;
  const gap = month.weekday - 1;
  return Array.from({ length: Math.ceil((gap + days) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = week * 7 + weekday - gap + 1;
      return day >= 1 && day <= days ? month.set({ day }) : undefined;
    }),
  );
}

/** "Paris" for Europe/Paris. */
export const cityOf = (zone: string) => (zone.split('/').at(-1) ?? zone).replaceAll('_', ' ');

export function useEventWords() {
  const { t, format, language } = useI18n();
  return {
    /** One part of a date, such as its weekday. */
    part: (iso: string, options: Intl.DateTimeFormatOptions) =>
      DateTime.fromISO(iso, { locale: localeOf(language) }).toLocaleString(options),
    hours: (event: CalendarEvent) =>
      t('calendar.hours', { start: format.time(event.startsAt), end: format.time(event.endsAt) }),
  };
}
