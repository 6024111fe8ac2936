import { randomUUID } from 'node:crypto';

import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Alert, AppState, Linking, Platform } from 'react-native';

import { call } from '@/core/api';
import { send } from '@/core/api/transport';
import { signOut } from '@/core/session/session';
import { targetOf } from '@/features/notification';
import { pathOfLink } from '@/features/shell/incoming-links';
import { phone } from '@/platform/testing/notifications';

jest.mock('expo-notifications', () => require('@/platform/testing/notifications'));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { ...actual.default.expoConfig, extra: { eas: { projectId: 'a-project' } } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const patiently = { timeout: 20_000 };
const password = 'violet walrus juggles 41 teapots';
const eventually = (check) => waitFor(check, patiently);
const press = async (text) => fireEvent.press(await screen.findByText(text, {}, patiently));

const appStateListeners = new Set();
AppState.addEventListener = (type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
const comeBack = () => act(() => [...appStateListeners].forEach((listener) => listener('active')));

let app;
async function launch(initialUrl = '/') {
  app = await renderRouter('./src/app', { initialUrl });
  jest.useRealTimers();
}

let received = 0;
/** Waits until the real server has pushed to this phone, and hands that to it. */
async function nextPush() {
  let message;
  await eventually(async () => {
    const { data } = await (await fetch(`${process.env.TEST_PUSH_URL}/delivered`)).json();
    message = data?.filter(({ to }) => to === phone.token)[received];
    expect(message).toBeDefined();
  });
  received++;
  if (Platform.OS === 'android') expect(phone.channels.has(message.channelId)).toBe(true);
  await phone.receive(message);
  return message;
}

async function acceptOffer() {
  if (Platform.OS === 'android') return press('Turn on');
  await eventually(() => expect(Alert.alert).toHaveBeenCalledTimes(1));
  await act(() => Alert.alert.mock.calls[0][2].find(({ text }) => text === 'Turn on').onPress());
}

test('an invited recruit is told of approval and of messages, until signing out', async () => {
  jest.spyOn(Alert, 'alert');
  const { accessToken } = await send('signIn', { body: { email: 'owner@team.example', password } });
  const asOwner = (id, input) => send(id, input, accessToken);
  const { inviteUrl, sponsorCode } = await asOwner('getMyTeam', {});

  await launch(inviteUrl);
  expect(await screen.findByDisplayValue(sponsorCode, {}, patiently)).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Your name'), 'Inès Roux');
  await fireEvent.changeText(screen.getByLabelText('Email'), `${randomUUID()}@team.example`);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('I accept the community rules');
  await press('Create my account');
  await screen.findByText('Waiting for approval', {}, patiently);
  expect(phone.prompts).toBe(0);
  const requests = jest.spyOn(globalThis, 'fetch');
  const isRegistration = ([url, init]) => url.endsWith('/push/phone') && init.method === 'PUT';
  await acceptOffer();
  await eventually(() => expect(requests.mock.calls.some(isRegistration)).toBe(true));
  await requests.mock.results[requests.mock.calls.findIndex(isRegistration)].value;
  expect(phone.prompts).toBe(1);

  // The app is closed, and the tap starts it.
  const { id } = await call('getMe', {});
  await screen.unmount();
  await asOwner('approveMember', { id });
  expect((await nextPush()).body).toBe('Welcome! You’ve been approved.');
  phone.tap(phone.tray[0]);
  await launch();
  await eventually(() => expect(app.getPathname()).toBe('/courses'));
  await eventually(async () => expect((await call('listNotifications', {})).items).toMatchObject([{ read: true }]));

  const conversation = await asOwner('openConversation', { body: { memberId: id } });
  const say = (text) => asOwner('sendMessage', { id: conversation.id, body: { id: randomUUID(), text } });
  await say('First');
  expect(JSON.stringify(await nextPush())).not.toContain('First');
  await act(() => router.push('/settings'));
  await press('Show the text of messages');
  expect(screen.getByRole('switch', { name: /Show the text/ })).toBeChecked();
  await eventually(async () => expect((await call('getPushSettings', {})).preview).toBe(true));
  await say('Second');
  const second = await nextPush();
  expect(phone.tray.map(({ request }) => request.content.body)).toEqual(['Second']);
  await act(() => phone.tap(phone.tray[0]));
  expect(await screen.findByText('Second', {}, patiently)).toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/messages/${conversation.id}`);
  await phone.receive(second);
  expect(phone.tray).toEqual([]);

  await act(() => router.push('/settings'));
  phone.permission = 'denied';
  await comeBack();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  phone.permission = 'granted';
  await comeBack();
  await eventually(() => expect(screen.queryByText('Open Settings')).toBeNull());
  await say('Third');
  await nextPush();
  expect(phone.tray).toHaveLength(1);

  await act(signOut);
  await eventually(() => expect([phone.tray, phone.isRegistered, phone.prompts]).toEqual([[], false, 1]));
}, 240_000);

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
