import type * as Calendar from 'expo-calendar';

type Module = typeof Calendar;
type Details = Parameters<Calendar.ExpoCalendar['createEvent']>[0];
type Listed = Pick<Calendar.ExpoCalendar, 'id' | 'allowsModifications' | 'isVisible' | 'isPrimary'>;
type Permission = Awaited<ReturnType<Module['requestCalendarPermissions']>>;

/** The phone, as a test sets it up and reads it. */
export interface Phone {
  os: string;
  /** What its owner answers when asked. */
  allows: boolean;
  access: 'none' | 'write-only' | 'full';
  calendars: Listed[];
  entries: (Details & { calendarId: string })[];
}

/**
 * Stands in for expo-calendar's native half, so that the package's own JavaScript runs. It is written from the
 * package's Swift and Kotlin sources, and refuses what they refuse.
 */
export function calendarModuleOf(phone: Phone) {
  function requireAccess() {
    if (phone.access === 'none') throw new Error('Calendar permission is required');
  }

  class ExpoCalendar implements Pick<Calendar.ExpoCalendar, 'createEvent'> {
    createEvent(this: Listed, details: Details) {
      requireAccess();
      if (!this.allowsModifications) throw new Error('The calendar is read-only');
      if (phone.os === 'android' && !details.timeZone) throw new Error('Android needs a time zone');
      phone.entries.push({ ...details, calendarId: this.id });
      return Promise.resolve({} as Calendar.ExpoCalendarEvent);
    }
  }

  // The package extends these classes as it loads, and the app uses none of them.
  class Unused {
    delete() {
      throw new Error('Not in this stand-in');
    }
  }

  const open = (listed: Listed) => Object.assign(new ExpoCalendar(), listed) as Calendar.ExpoCalendar;

  const functions: Pick<Module, 'requestCalendarPermissions' | 'getCalendars' | 'getDefaultCalendarSync'> = {
    requestCalendarPermissions(writeOnly) {
      // Android has no write-only access.
      phone.access = !phone.allows ? 'none' : writeOnly && phone.os === 'ios' ? 'write-only' : 'full';
      const status = (phone.allows ? 'granted' : 'denied') as Permission['status'];
      return Promise.resolve({ granted: phone.allows, status, canAskAgain: false, expires: 'never' });
    },
    getCalendars(type) {
      requireAccess();
      if (phone.os === 'ios' && !type) throw new Error('Reminders permission is required');
      return Promise.resolve(phone.calendars.map(open));
    },
    getDefaultCalendarSync() {
      requireAccess();
      const found = phone.calendars.find((calendar) => calendar.isPrimary && calendar.allowsModifications);
      if (!found) throw new Error('Could not find the default calendar');
      return open(found);
    },
  };

  return {
    ...functions,
    ExpoCalendar,
    ExpoCalendarEvent: Unused,
    ExpoCalendarAttendee: Unused,
    ExpoCalendarReminder: Unused,
  };
}
