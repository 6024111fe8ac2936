import { Settings } from 'luxon';
import { Linking, Platform } from 'react-native';

import { calendarModuleOf } from '@/platform/testing/calendar-module';

import { button, launch, press, screen, signIn } from './support/phone';
import { theOwner } from './support/team';

const videoLink = 'https://meet.example/j/1';
const phone = { os: Platform.OS };
globalThis.expo.modules.CalendarNext = calendarModuleOf(phone);
// The presets pose as Expo Go, in which expo-calendar refuses everything.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

Settings.defaultZone = 'America/Martinique';
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: 'America/Martinique' }],
}));

const holidays = { id: 'holidays', allowsModifications: false, isVisible: true, isPrimary: false };
const hidden = { id: 'hidden', allowsModifications: true, isVisible: false, isPrimary: false };
const own = { id: 'own', allowsModifications: true, isVisible: true, isPrimary: true };

const add = () => press('Add to my calendar');

test('an event at 18:00 UTC reaches the phone’s calendar once that is allowed', async () => {
  const owner = await theOwner();
  await signIn(owner);
  const { id } = await owner.create('createEvent', {
    title: 'Réunion, équipe; Q&A',
    kind: 'meeting',
    videoLink,
    date: '2099-03-10',
    time: '18:00',
    timeZone: 'UTC',
    minutes: 60,
  });
  Object.assign(phone, { allows: false, access: 'none', calendars: [holidays], entries: [] });
  await launch(`/events/${id}`);
  expect(await screen.findByText(/^(14:00|2:00\sPM) – (15:00|3:00\sPM)$/)).toBeOnTheScreen();

  await add();
  expect(await screen.findByText(/Allow it in Settings/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  phone.allows = true;
  await add();
  expect(await screen.findByText(/no calendar to write to/)).toBeOnTheScreen();
  expect(phone.entries).toEqual([]);

  phone.calendars = [holidays, hidden, own];
  await add();
  expect(await screen.findByText('Added to your phone’s calendar.')).toBeOnTheScreen();
  expect(screen.queryByText('Open Settings')).toBeNull();
  expect(await button('Add to my calendar')).toBeDisabled();
  expect(phone.access).toBe(Platform.OS === 'ios' ? 'write-only' : 'full');
  expect(phone.entries).toEqual([
    {
      calendarId: 'own',
      title: 'Réunion, équipe; Q&A',
      startDate: '2099-03-10T18:00:00.000Z',
      endDate: '2099-03-10T19:00:00.000Z',
      timeZone: 'America/Martinique',
      location: videoLink,
      notes: videoLink,
    },
  ]);
});
