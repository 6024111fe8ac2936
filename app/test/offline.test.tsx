import { act } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { call } from '@/core/api';
import { openCache, queryClient } from '@/core/cache';
import { maxBytes, maxRows } from '@/core/disk-cache';
import { queryFor } from '@/core/queries';

import {
  agree,
  button,
  filesOnDisk,
  go,
  keychain,
  launch,
  moveClock,
  network,
  press,
  rowsOnDisk,
  saved,
  screen,
  see,
  setAirplaneMode,
  signIn,
  type,
  waitFor,
} from './support/phone';
import { conversation, course, member, password, theOwner, unique } from './support/team';

async function phoneWithThread() {
  const [ana, ben] = await Promise.all([member(), member()]);
  const id = await conversation(ben, ana, 'See you on Tuesday');
  await signIn(ana);
  await launch(`/messages/${id}`);
  await see('See you on Tuesday');
  await type('Message', 'Half a thought');
  await Promise.all([saved('listMessages'), saved('getConversation'), saved('draft/message')]);
  return { ana, ben, id };
}

test('a cold start in airplane mode, the next day, opens what was read and sends nothing', async () => {
  const { id: courseId, lessons } = await course(unique('Selling'), [{ title: 'Listening', body: 'Ask, then wait.' }]);
  const event = await (
    await theOwner()
  ).create('createEvent', {
    title: 'Monthly call',
    kind: 'meeting',
    videoLink: 'https://meet.example/1',
    date: '2098-05-12',
    time: '12:00',
    minutes: 60,
  });
  const { ana, id } = await phoneWithThread();
  await ana.create('createTask', { title: 'Call Zoé' });
  const screens = [
    ['/', 'getHome', 'Your level'],
    [`/courses/${courseId}`, `"getCourse",{"id":"${courseId}`, 'Listening'],
    [`/lessons/${lessons[0].id}`, 'getLesson', 'Ask, then wait.'],
    [`/events/${event.id}`, 'getEvent', 'Monthly call'],
    ['/tasks', 'listTasks', 'Call Zoé'],
  ];
  for (const [path, read, text] of screens) {
    await go(path);
    await see(text);
    await saved(read);
  }

  setAirplaneMode(true);
  moveClock(24 * 60);
  for (const [path, , text] of screens) {
    await launch(path);
    await see(text);
    await see(/^No connection/);
  }
  await go(`/messages/${id}`);
  await screen.findByDisplayValue('Half a thought');
  await see('See you on Tuesday');
  expect(await button('Send')).toBeDisabled();
  await expect(call('readAllNotifications', {})).rejects.toMatchObject({ code: 'offline' });
});

test('behind a hotel’s sign-in page the app is offline, until the server answers again', async () => {
  const { ben, id } = await phoneWithThread();
  network.through = () => Promise.resolve(new Response('<h1>Hotel Wi-Fi</h1>'));
  await launch(`/messages/${id}`);
  await see(/^No connection/);
  await see('See you on Tuesday');
  expect(await button('Send')).toBeDisabled();
  network.through = network.direct;
  await press('Send');
  await waitFor(async () => expect((await ben.call('listMessages', { id })).items).toHaveLength(2));
});

test('after a sign-out, offline too, the next person finds nothing', async () => {
  const { ana, id } = await phoneWithThread();
  await go('/community');
  await press('New post');
  await press('Add a photo');
  await button('Remove the photo');
  const firstKey = keychain.entries.get('key').password;
  setAirplaneMode(true);
  await launch('/settings');
  await press('Sign out');
  Image.clearDiskCache.mockClear();
  await agree('Sign out');
  await see('Join the team');
  await waitFor(() => expect([...keychain.entries.keys()]).toEqual(['ended-sign-in']));
  expect((await rowsOnDisk()).map(([key]) => key).sort()).toEqual(['language', 'unsent-sign-out']);
  expect(filesOnDisk()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();

  const refreshToken = keychain.entries.get('ended-sign-in').password;
  await act(() => setAirplaneMode(false));
  await waitFor(() => expect(keychain.entries.size).toBe(0));
  await expect(call('refresh', { body: { refreshToken } })).rejects.toMatchObject({ code: 'unauthorized' });

  await signIn(await member());
  await launch('/messages');
  await see('No conversations yet.');
  expect(keychain.entries.get('key').password).not.toBe(firstKey);
  expect(JSON.stringify([await rowsOnDisk(), queryClient.getQueriesData({})])).not.toMatch(`${ana.id}|${id}`);
});

test('deleting the account leaves nothing on the phone', async () => {
  await phoneWithThread();
  await go('/delete-account');
  await press('Continue');
  await type(/^Type .?DELETE/, 'DELETE');
  await type('Your password', password);
  await press('Delete for good');
  await see('Join the team');
  await waitFor(async () => expect((await rowsOnDisk()).map(([key]) => key)).toEqual(['language']));
  expect(keychain.entries.size).toBe(0);
});

describe('the cache on disk', () => {
  const put = (queryKey, data, age = 0) => queryClient.setQueryData(queryKey, data, { updatedAt: Date.now() - age });
  const paged = (...pages) => ({ pages, pageParams: pages.map((_, index) => String(index)) });
  const cached = (id) => queryClient.getQueriesData({ queryKey: [id] }).map(([, data]) => data);

  async function restartAfter(fill) {
    const person = await member();
    await signIn(person);
    await queryClient.fetchQuery(queryFor('getMe', {}));
    fill();
    put(['listLevels', {}], 'the last write', -60_000);
    await saved('listLevels');
    await openCache(person.id);
  }

  test('keeps no search, note or staff queue, and one page of the feed', async () => {
    await restartAfter(() => {
      put(['listPosts', {}, 'pages'], paged('first', 'second'));
      put(['listPosts', { q: 'order' }, 'pages'], paged('found'));
      put(['listContacts', { q: 'zo' }, 'pages'], paged('found'));
      for (const id of ['listNotes', 'listApplicants', 'listSubmissions', 'listCases'])
        put([id, {}, 'pages'], paged(id));
      put(['getHome', { today: '2027-03-10' }], 'yesterday');
    });
    expect(queryClient.getQueryCache().getAll()).toHaveLength(4);
    expect(cached('listPosts')).toEqual([paged('first')]);
    expect(queryClient.getQueryData(['getHome', { today: '2027-03-11' }])).toBe('yesterday');
  });

  test('stays within what Android can store, and drops the oldest reads first', async () => {
    const lesson = '😀'.repeat(20_000);
    await restartAfter(() => {
      for (let id = 0; id < 100; id++) put(['getLesson', { id }], { id, lesson }, -1000 + id);
      put(['listContacts', {}, 'pages'], paged(...Array(30).fill(lesson)), -2000);
      put(['getCourse', { id: 'huge' }], lesson.repeat(40));
    });
    const sizes = (await rowsOnDisk()).map(([, value]) => value.length);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(maxBytes * 1.4);
    const ids = cached('getLesson').map(({ id }) => id);
    expect(ids.sort((a, b) => a - b)).toEqual([...Array(31).keys()]);
    expect(cached('listContacts')[0].pages).toHaveLength(6);
    expect([cached('getCourse').length, cached('getMe').length]).toEqual([0, 1]);
  });

  test('holds a bounded number of rows, and none that is too old', async () => {
    await restartAfter(() => {
      for (let id = 0; id < 2 * maxRows; id++) put(['getEvent', { id }], id);
    });
    expect(queryClient.getQueryCache().getAll()).toHaveLength(maxRows);
    const [{ id }] = cached('getMe');
    moveClock(22 * 24 * 60);
    await openCache(id);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });
});
