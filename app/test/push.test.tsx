import { randomUUID } from 'node:crypto';

import { act, cleanup, render } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { ExpoRoot } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { call } from '@/core/api';
import { signOut } from '@/core/session/session';
import { targetOf } from '@/features/notification';
import { pathOfLink } from '@/features/shell/incoming-links';
import { phone } from '@/platform/testing/notifications';

import {
  agree,
  go,
  launch,
  leaveFor,
  moveClock,
  network,
  press,
  routes,
  screen,
  see,
  setAirplaneMode,
  signIn,
  tick,
  type,
  waitFor,
} from './support/phone';
import { conversation, member, password, theOwner } from './support/team';

Constants.expoConfig.extra = { eas: { projectId: 'a-project' } };

let received, isKnownToServer;

beforeEach(() => {
  received = 0;
  isKnownToServer = undefined;
  const token = `ExponentPushToken[${randomUUID()}]`;
  Object.assign(phone, { token, permission: 'undetermined', allows: true, reachesExpo: true, prompts: 0 });
  network.through = async (url, init) => {
    const response = await network.direct(url, init);
    if (url.endsWith('/push/phone') && response.ok) isKnownToServer = init.method === 'PUT';
    return response;
  };
});

const registered = (expected = true) => waitFor(() => expect(isKnownToServer).toBe(expected));

/** Waits until the real server has pushed to this phone, and hands that to it. */
async function nextPush() {
  let message;
  await waitFor(async () => {
    const { data } = await (await fetch(`${process.env.TEST_PUSH_URL}/delivered`)).json();
    message = data?.filter(({ to }) => to === phone.token)[received];
    expect(message).toBeDefined();
  });
  received++;
  if (Platform.OS === 'android') expect(phone.channels.has(message.channelId)).toBe(true);
  await phone.receive(message);
  return message;
}

test('an invited recruit is offered push while waiting, and the tap on the approval starts the app', async () => {
  const owner = await theOwner();
  const { inviteUrl, sponsorCode } = await owner.call('getMyTeam');
  await launch(inviteUrl);
  expect(await screen.findByDisplayValue(sponsorCode)).toBeOnTheScreen();
  await type('Your name', 'Inès Roux');
  await type('Email', `${randomUUID()}@team.example`);
  await type('Password', password);
  await tick('I accept the community rules');
  await press('Create my account');
  await see('Waiting for approval');
  expect(phone.prompts).toBe(0);
  await agree('Turn on');
  await registered();

  const { id } = await call('getMe', {});
  await cleanup();
  await owner.call('approveMember', { id });
  expect((await nextPush()).body).toBe('Welcome! You’ve been approved.');
  moveClock(1);
  phone.tap(phone.tray[0]);
  // Not `launch`, whose closing of the session would forget the tap.
  await render(<ExpoRoot context={routes} location="/" />);
  expect(await screen.findByRole('heading', { name: 'Courses' })).toBeOnTheScreen();
  await waitFor(async () => expect((await call('listNotifications', {})).items).toMatchObject([{ read: true }]));
});

test('messages replace each other, show their text on request, open their thread and end with the sign-in', async () => {
  const [reader, sender] = [await member(), await member()];
  await signIn(reader);
  await launch('/');
  await registered(false);
  expect(phone.prompts).toBe(0);
  await go('/messages');
  await agree('Turn on');
  await registered();

  const id = await conversation(sender, reader, 'First');
  expect(JSON.stringify(await nextPush())).not.toContain('First');
  await go('/settings');
  await tick(/Show the text/, 'switch');
  expect(screen.getByRole('switch', { name: /Show the text/ })).toBeChecked();
  await waitFor(async () => expect((await call('getPushSettings', {})).preview).toBe(true));
  await sender.create('sendMessage', { text: 'Second' }, { id });
  const second = await nextPush();
  expect(phone.tray.map(({ request }) => request.content.body)).toEqual(['Second']);

  await act(() => phone.tap(phone.tray[0]));
  await see('First');
  await phone.receive(second);
  expect(phone.tray).toEqual([]);
  await go('/settings');
  await phone.receive(second);
  expect(phone.tray).toHaveLength(1);

  setAirplaneMode(true);
  await act(signOut);
  await waitFor(() => expect([phone.tray, phone.isRegistered]).toEqual([[], false]));
});

test('Settings leads back from a refusal, and from a failed registration', async () => {
  await signIn(await member());
  await launch('/');
  await registered(false);
  await go('/settings');
  phone.allows = false;
  await press('Turn on');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  Object.assign(phone, { permission: 'granted', reachesExpo: false });
  await leaveFor(1);
  await see('This phone could not be set up for notifications.');
  phone.reachesExpo = true;
  await press('Retry');
  await registered();

  phone.permission = 'denied';
  await leaveFor(1);
  await registered(false);
  expect(phone.prompts).toBe(1);
});

test('a push of a newer server, or with odd data, leads nowhere else', () => {
  expect(targetOf({ type: 'poll', targetId: 'x' })).toBeUndefined();
  expect(targetOf({ type: 'constructor', targetId: 'x' })).toBeUndefined();
  expect(targetOf({ type: 'reply' })).toBeUndefined();
  expect(targetOf({ type: 'reply', targetId: '../staff' })).toBe('/posts/..%2Fstaff');
});

test('a link loses the browser build’s prefix, and nothing else', () => {
  expect(pathOfLink({ path: 'https://team.example/app/sign-up?sponsor=AB' })).toBe('/sign-up?sponsor=AB');
  expect(pathOfLink({ path: 'teamtraining://staff/approvals' })).toBe('teamtraining://staff/approvals');
});
