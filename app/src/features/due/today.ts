import { DateTime } from 'luxon';
import { useSyncExternalStore } from 'react';

const checkEveryMs = 30_000;

export const addDays = (date: string, days: number) =>
  DateTime.fromISO(date, { zone: 'utc' }).plus({ days }).toISODate() ?? date;

function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, checkEveryMs);
  return () => clearInterval(timer);
}

/** The date where the device is, such as 2027-03-10. It moves on at midnight. */
export const useToday = () => useSyncExternalStore(watchClock, () => DateTime.now().toISODate());
