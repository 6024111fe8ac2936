import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { currentAccessToken, renewAccessToken } from '@/core/session/session';
import { phone as pushes } from '@/platform/testing/notifications';
import { confirm } from '@/ui/confirm';

import {
  agree,
  go,
  keychain,
  launch,
  leaveFor,
  moveClock,
  network,
  press,
  rowsOnDisk,
  saved,
  screen,
  see,
  setAirplaneMode,
  signIn,
  system,
  tick,
  type,
  waitFor,
} from './support/phone';
import { conversation, member, password } from './support/team';

const choice = /^Unlock with biometrics/;
const task = 'Call Zoé about the order';
const draft = 'Half a thought ✍️ مرحبا';
const guardedEntries = () => [...keychain.entries.values()].map(({ isGuarded }) => isGuarded);
const privateRequests = () => network.requests.filter((path) => !['/team', '/healthz'].includes(path));
const seeDraft = () => waitFor(() => expect(screen.getByLabelText('About me')).toHaveDisplayValue(draft));

async function screensGone() {
  await see('The app is locked');
  expect(screen.getByRole('heading')).toHaveTextContent('The app is locked');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Unlock', busy: false })).toBeEnabled());
}

async function openSettings() {
  const person = await member();
  await person.create('createTask', { title: task });
  await signIn(person);
  await launch('/settings');
  return person;
}

/** A phone with the lock on, a cached task and a draft, a minute later. */
async function phoneWithLock() {
  const person = await openSettings();
  await tick(choice);
  await screen.findByRole('checkbox', { name: choice, checked: true });
  await go('/profile');
  await type('About me', draft);
  await go('/tasks');
  await see(task);
  await Promise.all([saved('listTasks'), saved('draft/profile')]);
  expect(keychain.prompts).toBe(1);
  keychain.prompts = 0;
  moveClock(1);
  return person;
}

async function enterPassword({ email }) {
  await press('Use my password');
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

test('the lock is off until chosen, and needs a screen lock and its owner’s consent', async () => {
  await openSettings();
  await leaveFor(60);
  keychain.hasScreenLock = false;
  await tick(choice);
  await see(/First set up a passcode/);
  expect(keychain.prompts).toBe(0);

  Object.assign(keychain, { hasScreenLock: true, owner: 'cancels' });
  await tick(choice);
  await see(/Nothing changed/);
  await launch('/tasks');
  await see(task);
  expect(keychain.prompts).toBe(1);
  expect(system.state.isCovered).toBe(false);
});

test('one unlock and five refreshes show one prompt, and the disk holds nothing readable', async () => {
  await phoneWithLock();
  expect(guardedEntries()).toEqual([true]);
  expect(system.state.isCovered).toBe(true);
  const secrets = ['about the order', 'Half a thought'];
  network.through = (url, init) => {
    if (url.endsWith('/auth/refresh')) secrets.push(JSON.parse(init.body).refreshToken);
    return network.direct(url, init);
  };
  await launch('/tasks');
  await see(task);
  for (let round = 0; round < 5; round++) {
    moveClock(1);
    await renewAccessToken(await currentAccessToken());
  }
  expect(new Set(secrets).size).toBeGreaterThanOrEqual(2 + 5);
  expect(keychain.prompts).toBe(1);

  const disk = (await rowsOnDisk()).map(([key, value]) => key + value + Buffer.from(value, 'base64')).join();
  expect(secrets.filter((secret) => disk.includes(secret))).toEqual([]);
  expect(disk).not.toContain(keychain.entries.get('guarded-key').password);
});

test('offline, cancel stays locked, and unlocking opens the cache and the drafts', async () => {
  await phoneWithLock();
  setAirplaneMode(true);
  keychain.owner = 'cancels';
  await launch('/tasks');
  await press('Use my password');
  await see('No connection');
  expect(screen.queryByText(task, { includeHiddenElements: true })).toBeNull();

  keychain.owner = 'confirms';
  await press('Unlock');
  await see(task);
  await go('/profile');
  await seeDraft();
  expect(keychain.prompts).toBe(2);
});

test('it locks after 5 minutes away, shows and fetches nothing, and comes back to the same screen', async () => {
  await phoneWithLock();
  await leaveFor(4.9);
  await see(task);
  expect(keychain.prompts).toBe(0);

  await launch('/tasks');
  await see(task);
  await go('/profile');
  await seeDraft();
  keychain.owner = 'cancels';
  await act(() => system.setAppState('background'));
  await new Promise((resolve) => setTimeout(resolve, 500));
  network.requests = [];
  await leaveFor(5);
  await press('Use my password');
  await act(() => [true, false].forEach(setAirplaneMode));
  expect(screen.queryByLabelText('About me')).toBeNull();
  await screensGone();
  expect(privateRequests()).toEqual([]);

  keychain.owner = 'confirms';
  await press('Unlock');
  await seeDraft();
  await act(() => router.back());
  expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
});

test('a tab is still in front after unlocking', async () => {
  await phoneWithLock();
  await go('/messages');
  await see('No conversations yet.');
  keychain.owner = 'cancels';
  await leaveFor(6);
  await screensGone();
  keychain.owner = 'confirms';
  await press('Unlock');
  await see('No conversations yet.');
});

test('an open sheet hides behind the lock, and comes back with what was typed', async () => {
  await phoneWithLock();
  await press('Add task');
  await type('What needs doing?', 'Order samples');
  keychain.owner = 'cancels';
  await leaveFor(6);
  await screensGone();
  expect(screen.queryByLabelText('What needs doing?', { includeHiddenElements: true })).toBeNull();
  keychain.owner = 'confirms';
  await press('Unlock');
  expect(await screen.findByDisplayValue('Order samples')).toBeOnTheScreen();
});

test('a question left open cannot be answered through the lock', async () => {
  await phoneWithLock();
  const answer = confirm({ title: 'Delete Zoé’s number?', action: 'Delete' });
  keychain.owner = 'cancels';
  await leaveFor(6);
  expect(await answer).toBe(false);
  expect(screen.queryByText('Delete Zoé’s number?')).toBeNull();
});

test('setting the clock back does not keep it open', async () => {
  await phoneWithLock();
  Object.assign(keychain, { owner: 'cancels', confirmedAt: 0 });
  await leaveFor(-30);
  await see('The app is locked');
});

async function returnByLink() {
  await act(() => system.setAppState('background'));
  moveClock(6);
  await act(() => {
    system.openLink('teamtraining://goals');
    system.setAppState('active');
  });
}

test.each([
  ['a link at launch', () => launch('/goals'), () => undefined],
  ['a link to the locked launch', () => launch('/'), () => system.openLink('teamtraining://goals')],
  ['a link after time away', () => leaveFor(6), () => system.openLink('teamtraining://goals')],
  ['a link that comes with the return', returnByLink, () => undefined],
  ['a navigation after time away', () => leaveFor(6), () => router.push('/goals')],
])('%s is followed after unlocking', async (_, lock, arrive) => {
  const person = await phoneWithLock();
  await person.create('createGoal', { title: 'Ten new clients', target: 10, deadline: '2099-01-01' });
  keychain.owner = 'cancels';
  network.requests = [];
  await lock();
  await screensGone();
  await act(async () => arrive());
  await screensGone();
  expect(network.requests).not.toContain('/goals');
  expect(keychain.prompts).toBe(1);
  keychain.owner = 'confirms';
  await press('Unlock');
  await see('Ten new clients');
});

describe('with push', () => {
  beforeEach(() => void (Constants.expoConfig.extra = { eas: { projectId: 'a-project' } }));
  afterEach(() => delete Constants.expoConfig.extra);

  test.each([
    ['at launch', () => launch('/')],
    ['after time away', () => leaveFor(6)],
  ])('a tap %s is followed after unlocking', async (_, lock) => {
    const person = await phoneWithLock();
    const id = await conversation(await member(), person, 'See you on Tuesday');
    keychain.owner = 'cancels';
    await lock();
    await screensGone();
    pushes.tap({ request: { content: { data: { type: 'message', targetId: id } } } });
    keychain.owner = 'confirms';
    await press('Unlock');
    await see('See you on Tuesday');
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('a lost key stops the pushes, though the server cannot be told', async () => {
    await phoneWithLock();
    keychain.owner = 'cancels';
    await launch('/');
    await press('Use my password');
    pushes.isRegistered = true;
    keychain.entries.clear();
    await press('Unlock');
    await see('Join the team');
    expect(pushes.isRegistered).toBe(false);
  });
});

test('after time away, the password opens the app and keeps the drafts and the lock', async () => {
  const person = await phoneWithLock();
  keychain.owner = 'cancels';
  await leaveFor(6);
  await screensGone();
  await enterPassword(person);
  await see(task);
  await go('/profile');
  await seeDraft();
  await waitFor(() => expect(guardedEntries()).toEqual([true]));
});

test('at launch, the password opens the app with a new key, as it warns', async () => {
  const person = await phoneWithLock();
  keychain.owner = 'cancels';
  await launch('/profile');
  await press('Use my password');
  await see(/erases the drafts/);
  await type('Email', person.email);
  await type('Password', 'not the right password');
  await press('Sign in');
  await screen.findByText(/email or password/i);
  expect(guardedEntries()).toEqual([true]);
  await type('Password', password);
  await press('Sign in');
  expect(await screen.findByLabelText('About me')).toHaveDisplayValue('');
  expect(guardedEntries()).toEqual([false]);
});

test('signing out from the lock screen leaves nothing', async () => {
  await phoneWithLock();
  keychain.owner = 'cancels';
  await launch('/tasks');
  await press('Use my password');
  await press('Sign out');
  await agree('Sign out');
  await see('Join the team');
  expect(keychain.entries.size).toBe(0);
  expect(system.state.isCovered).toBe(false);
});

test('turning the lock off asks once, and keeps the drafts', async () => {
  await phoneWithLock();
  await go('/settings');
  await tick(choice);
  await screen.findByRole('checkbox', { name: choice, checked: false });
  moveClock(1);
  await launch('/profile');
  await seeDraft();
  expect(keychain.prompts).toBe(1);
  expect(guardedEntries()).toEqual([false]);
});

const changeKey = (change) => () => Object.assign(keychain.entries.get('guarded-key'), change);

test.each([
  ['gone', () => keychain.entries.clear()],
  ['another one', changeKey({ password: Buffer.alloc(32, 7).toString('base64') })],
  ...(Platform.OS === 'android' ? [['invalidated', changeKey({ failure: 'E_AUTH_INVALIDATED' })]] : []),
  ['undecryptable', changeKey({ failure: 'E_INTERNAL_ERROR' })],
])('a key that is %s leads to Welcome', async (_, lose) => {
  await phoneWithLock();
  lose();
  await launch('/tasks');
  await see('Join the team');
  expect((await rowsOnDisk()).filter(([key]) => /private|token/.test(key))).toEqual([]);
  expect(keychain.entries.size).toBe(0);
});

test('a key left by an earlier install is never asked for, and the next sign-in replaces it', async () => {
  const person = await phoneWithLock();
  await AsyncStorage.clear();
  await launch('/');
  await see('Join the team');
  await act(() => signIn(person));
  expect(keychain.prompts).toBe(0);
  expect(guardedEntries()).toEqual([false]);
});
