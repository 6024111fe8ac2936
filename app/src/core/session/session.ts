import { onlineManager } from '@tanstack/react-query';
import { atom, getDefaultStore } from 'jotai';

import { credentials } from '@/platform/credentials';
import { push } from '@/platform/push';
import { storage } from '@/platform/storage';
import { type Prompt, vault } from '@/platform/vault';

import { ApiError, hasCode } from '../api/errors';
import { send } from '../api/transport';
import type { Tokens } from '../api/types.gen';
import { openCache } from '../cache';
import { hasLockAtom, isLockedAtom } from './lock';
import { forgetLooseFiles, forgetOthers, privateStorage } from './private-data';

const accountKey = 'account';
const unsentSignOutKey = 'unsent-sign-out';
const store = getDefaultStore();

/** The profile id of whoever is signed in on this device. Null until the first unlock too. */
export const accountAtom = atom<string | null>(null);

type EndReason = 'unauthorized' | 'suspended';

/** Why the sign-in ended without the person asking, so that Welcome can say so. */
export const endReasonAtom = atom<EndReason | null>(null);

let accessToken: string | undefined;
let refreshing: Promise<string> | undefined;

/** Opens the remembered account from the disk alone, unless it is locked. It never waits for the network. */
export async function restoreSession() {
  const profileId = await storage.getItem(accountKey);
  await forgetOthers(profileId);
  // A retry after a crash finds the account still open.
  if (store.get(accountAtom)) return;
  const hasLock = profileId !== null && (await vault.isGuarded());
  store.set(hasLockAtom, hasLock);
  store.set(isLockedAtom, hasLock);
  if (profileId && !hasLock && !(await unlock())) throw new Error('The keychain is unavailable');
  void sendSignOut();
}

/** Drops the key, the tokens and the cache from memory, as the end of the process does. */
export async function closeSession() {
  await switchTo(null);
  vault.close();
}

credentials.onChangeElsewhere(() => void storage.getItem(accountKey).then(switchTo));
onlineManager.subscribe((isOnline) => isOnline && void sendSignOut());

/** Reads the key and opens the account with it, or signs out if the key is lost. False when the phone refuses. */
export async function unlock(prompt?: Prompt) {
  const outcome = await vault.open(prompt);
  if (outcome === 'refused') return false;
  const profileId = await storage.getItem(accountKey);
  if (outcome === 'opened' && profileId && (await credentials.proof())) {
    if (profileId !== store.get(accountAtom)) await forgetLooseFiles(profileId);
    await switchTo(profileId);
    store.set(isLockedAtom, false);
  } else await endUnasked('unauthorized');
  return true;
}

async function switchTo(profileId: string | null, token?: string) {
  if (profileId !== store.get(accountAtom)) {
    accessToken = refreshing = undefined;
    store.set(accountAtom, null);
    privateStorage.openFor(profileId);
    await openCache(profileId);
  }
  accessToken = token ?? accessToken;
  store.set(accountAtom, profileId);
}

async function remember(profileId: string | null, token?: string) {
  await (profileId ? storage.setItem(accountKey, profileId) : storage.removeItem(accountKey));
  await switchTo(profileId, token);
  credentials.announceChange();
  await forgetOthers(profileId);
}

/** Starts a sign-in. A new one of the open account keeps its drafts and its lock. */
export async function beginSession(tokens: Tokens) {
  if (credentials.delivery.useCookie) {
    // The new cookie has replaced the one that was to be signed out.
    await storage.removeItem(unsentSignOutKey);
  } else {
    await sendSignOut();
    if (await credentials.proof()) await retire();
  }
  if (tokens.profileId !== store.get(accountAtom)) {
    await forgetUnopened();
    await switchTo(null);
    // A new key opens nothing that the last one sealed.
    if (await vault.isGuarded()) await forgetOthers(null);
    await vault.create();
    store.set(hasLockAtom, false);
  }
  await credentials.keep(tokens.refreshToken);
  store.set(endReasonAtom, null);
  await remember(tokens.profileId, tokens.accessToken);
  store.set(isLockedAtom, false);
  void sendSignOut();
}

async function retire() {
  await credentials.retire();
  await storage.setItem(unsentSignOutKey, 'yes');
}

// Without the key, the token cannot be read and the server cannot be told. So the phone itself stops the pushes.
async function forgetUnopened() {
  if (!store.get(accountAtom) && (await storage.getItem(accountKey))) await push.forget();
}

async function wipe() {
  await forgetUnopened();
  await retire();
  await remember(null);
  await vault.destroy();
  store.set(hasLockAtom, false);
  store.set(isLockedAtom, false);
}

/** Wipes the device at once. The server hears now, or as soon as it can be reached. */
export async function signOut() {
  await wipe();
  await sendSignOut();
}

async function endUnasked(reason: EndReason) {
  store.set(endReasonAtom, reason);
  await wipe();
  void sendSignOut();
}

async function sendSignOut() {
  try {
    if (!(await storage.getItem(unsentSignOutKey))) return;
    const body = await credentials.retiredProof();
    if (body) await send('signOut', { body });
    await credentials.forgetRetired();
    await storage.removeItem(unsentSignOutKey);
  } catch {
    // The marker stays for the next try.
  }
}

export async function currentAccessToken() {
  if (store.get(isLockedAtom)) throw new ApiError({ code: 'unreachable' });
  return accessToken ?? renewAccessToken(undefined);
}

/** Replaces a token that the server refused. Callers that hold the same one share one refresh. */
export async function renewAccessToken(refused: string | undefined) {
  if (accessToken && accessToken !== refused) return accessToken;
  refreshing ??= credentials.exclusively(refresh).finally(() => (refreshing = undefined));
  return refreshing;
}

async function refresh() {
  const account = store.get(accountAtom);
  const ended = new ApiError({ code: 'unauthorized' }, 401);
  const body = await credentials.proof();
  if (!account || !body) throw ended;
  const tokens = await send('refresh', { body }).catch((error: unknown): EndReason => {
    if (hasCode(error, 'suspended')) return 'suspended';
    // Only a refusal ends the sign-in, never a time-out or a server fault.
    if (!hasCode(error, 'unauthorized')) throw error;
    return 'unauthorized';
  });
  // The person may have signed out, or in anew, while the reply was on its way.
  if (store.get(accountAtom) !== account || (await credentials.proof())?.refreshToken !== body.refreshToken)
    throw ended;
  if (typeof tokens === 'string') {
    await endUnasked(tokens);
    throw ended;
  }
  if (tokens.profileId !== account) {
    // Another tab signed in as someone else: nothing of this account may be sent as them.
    await beginSession(tokens);
    throw ended;
  }
  await credentials.keep(tokens.refreshToken);
  return (accessToken = tokens.accessToken);
}
