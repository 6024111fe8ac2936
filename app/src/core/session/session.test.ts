import { randomUUID } from 'node:crypto';

import { getDefaultStore } from 'jotai';

import { credentials } from '@/platform/credentials';
import { storage } from '@/platform/storage';

import { call } from '../api';
import { privateKey } from './private-data';
import { accountAtom, beginSession, restoreSession, signOut } from './session';

const realFetch = globalThis.fetch;
const account = () => getDefaultStore().get(accountAtom);

/** Signs up, and holds an access token that the server will refuse. */
async function signUpWithStaleToken() {
  const email = `${randomUUID()}@team.example`;
  const password = 'violet walrus juggles 41 teapots';
  const tokens = await call('signUp', {
    body: { email, password, displayName: 'Zoé', language: 'fr', acceptRules: true },
  });
  await beginSession({ ...tokens, accessToken: 'stale' });
  return tokens;
}

function onRefresh(handler) {
  globalThis.fetch = (url, init) => (url.endsWith('/auth/refresh') ? handler(url, init) : realFetch(url, init));
}

afterEach(() => {
  globalThis.fetch = realFetch;
});

test('ten parallel 401s cause one refresh', async () => {
  const { profileId } = await signUpWithStaleToken();
  const refresh = jest.fn(realFetch);
  onRefresh(refresh);
  const answers = await Promise.all(Array.from({ length: 10 }, () => call('getMe', {})));
  expect(answers.map(({ id }) => id)).toEqual(Array(10).fill(profileId));
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a lost refresh reply signs nobody out, and the retry works', async () => {
  const { profileId } = await signUpWithStaleToken();
  onRefresh(async (url, init) => {
    await realFetch(url, init);
    throw new TypeError('Network request failed');
  });
  await expect(call('getMe', {})).rejects.toMatchObject({ code: 'unreachable' });
  expect(account()).toBe(profileId);
  globalThis.fetch = realFetch;
  expect(await call('getMe', {})).toMatchObject({ id: profileId });
});

test('a sign-in that the server ended signs the device out', async () => {
  const { refreshToken } = await signUpWithStaleToken();
  await call('signOut', { body: { refreshToken } });
  await expect(call('getMe', {})).rejects.toMatchObject({ code: 'unauthorized' });
  expect(account()).toBeNull();
});

test('signing out leaves nothing on the device and ends the token', async () => {
  const { profileId, refreshToken } = await signUpWithStaleToken();
  await storage.setItem(privateKey(profileId, 'draft/answer'), '"private"');
  await signOut();
  expect((await storage.keys()).filter((key) => key.includes(profileId))).toEqual([]);
  expect([await credentials.proof(), await credentials.retiredProof()]).toEqual([undefined, undefined]);
  await expect(call('refresh', { body: { refreshToken } })).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a launch finishes a wipe that was cut short, and keeps the drafts of whoever is signed in', async () => {
  const { profileId } = await signUpWithStaleToken();
  const [own, leftOver] = [profileId, randomUUID()].map((owner) => privateKey(owner, 'draft/answer'));
  await Promise.all([own, leftOver].map((key) => storage.setItem(key, '"private"')));
  await restoreSession();
  expect((await storage.keys()).filter((key) => key.endsWith('/draft/answer'))).toEqual([own]);
});
