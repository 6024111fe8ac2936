import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { getCalendars as getDeviceCalendars } from 'expo-localization';
import { Platform } from 'react-native';

export interface CalendarEntry {
  id: string;
  /** Rises with each change, so that a file that is opened again updates the entry. */
  revision: number;
  title: string;
  description: string;
  startsAt: string;
  endsAt: string;
  videoLink: string;
}

export type CalendarOutcome = 'added' | 'downloaded' | 'denied' | 'no-calendar';

async function findCalendar() {
  if (Platform.OS === 'ios') {
    try {
      return getDefaultCalendarSync();
    } catch {
      return undefined; // every calendar is read-only or turned off
    }
  }
  // Android has no default. An entry in a hidden calendar would never be seen.
  const usable = (await getCalendars()).filter((calendar) => calendar.allowsModifications && calendar.isVisible);
  return usable.find((calendar) => calendar.isPrimary) ?? usable[0];
}

/** Asks only to write, which on iOS cannot read the entry back or change it later. */
export async function addToCalendar(entry: CalendarEntry): Promise<CalendarOutcome> {
  if (!(await requestCalendarPermissions(true)).granted) return 'denied';
  const calendar = await findCalendar();
  if (!calendar) return 'no-calendar';
  await calendar.createEvent({
    title: entry.title,
    startDate: new Date(entry.startsAt),
    endDate: new Date(entry.endsAt),
    timeZone: getDeviceCalendars()[0].timeZone ?? 'UTC',
    location: entry.videoLink,
    notes: `${entry.videoLink}\n\n${entry.description}`.trim(),
  });
  return 'added';
}
