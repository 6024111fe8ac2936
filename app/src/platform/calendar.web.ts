import type * as native from './calendar';
import { saveFile } from './documents';
import { fileNameOf } from './file-name';

export const addToCalendar: typeof native.addToCalendar = async (entry) => {
  const { ICalCalendar } = await import('ical-generator');
  const calendar = new ICalCalendar({ prodId: { company: 'Team Training Community', product: 'Calendar' } });
  // No URL property: the library would escape a link's commas there, and readers would keep the backslashes.
  calendar.createEvent({
    id: entry.id,
    sequence: entry.revision,
    summary: entry.title,
    start: new Date(entry.startsAt),
    end: new Date(entry.endsAt),
    location: entry.videoLink,
    description: `${entry.videoLink}\n\n${entry.description}`.trim(),
  });
  await saveFile(fileNameOf(entry.title, 'ics'), 'text/calendar', `${calendar.toString()}\r\n`);
  return 'downloaded';
};
