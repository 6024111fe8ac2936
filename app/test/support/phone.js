import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Alert, Platform } from 'react-native';

import { send } from '@/core/api/transport';
import { beginSession, closeSession, signOut } from '@/core/session/session';

import { keychain, system } from './device';
import { password } from './team';

export { keychain, screen, system, waitFor };

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
configure({ asyncUtilTimeout: 30_000 });

export const routes = getMockContext('./src/app');
const realFetch = globalThis.fetch;
const realNow = Date.now;

/** Every request since the test began, and what may stand between the phone and the server. */
export const network = { requests: [], through: realFetch, direct: realFetch };

let errors;

beforeEach(() => {
  // Answers come from a real server in their own time, so no `act` can enclose what they cause.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  errors = jest.spyOn(console, 'error').mockClear();
  jest.spyOn(Alert, 'alert').mockClear();
  network.requests = [];
  globalThis.fetch = (url, init) => {
    network.requests.push(new URL(url).pathname);
    return network.through(url, init);
  };
});

afterEach(async () => {
  await cleanup();
  Date.now = realNow;
  setAirplaneMode(false);
  await signOut();
  await AsyncStorage.clear();
  Object.assign(keychain, { hasScreenLock: true, owner: 'confirms', prompts: 0, confirmedAt: 0 });
  expect(errors).not.toHaveBeenCalled();
});

/** Starts the app afresh at a link, with nothing but the disk and the keychain. */
export async function launch(path = '/') {
  await cleanup();
  await closeSession();
  await render(<ExpoRoot context={routes} location={path} />);
}

/** Leaves the phone as this person's sign-in would, without the form. */
export const signIn = async ({ email }) => beginSession(await send('signIn', { body: { email, password } }));

export const go = (path) => act(() => router.push(path));
export const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
export const button = async (name) => (await screen.findAllByRole('button', { name })).at(-1);
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const tick = async (name, role = 'checkbox') => fireEvent.press(await screen.findByRole(role, { name }));

/** Nothing is measured here, so a view that waits for its width is given one. */
export async function layOut() {
  for (const view of screen.root.queryAll(({ props }) => props.onLayout && props.className?.includes('max-w-')))
    await fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 500 } } });
}

export async function press(name) {
  await waitFor(async () => expect(await button(name)).toBeEnabled());
  await fireEvent.press(await button(name));
}

/** Says yes to a question, which is the system's alert on iOS and a sheet on Android. */
export async function agree(action) {
  if (Platform.OS !== 'ios') return press(action);
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  await act(Alert.alert.mock.lastCall[2].find(({ text }) => text === action).onPress);
}

export function setAirplaneMode(isOn) {
  network.through = isOn ? () => Promise.reject(new TypeError('Network request failed')) : realFetch;
  system.setConnected(!isOn);
}

export function moveClock(minutes) {
  const before = Date.now;
  Date.now = () => before() + minutes * 60_000;
}

export async function leaveFor(minutes) {
  await act(() => system.setAppState('background'));
  moveClock(minutes);
  await act(() => system.setAppState('active'));
}

export const rowsOnDisk = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

/** Waits until a read or a draft, named by a part of its key, has reached the disk. */
export const saved = (name) =>
  waitFor(async () => expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining(name)));

const filesIn = (entry) => (entry instanceof File ? [entry.uri] : entry.list().flatMap(filesIn));
export const filesOnDisk = () => [Paths.document, Paths.cache].flatMap(filesIn);
