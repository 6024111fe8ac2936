import { atom, getDefaultStore } from 'jotai';

import { versionHeaders } from '@/platform/release';
import { serverUrl } from '@/platform/server';

import { checkConnection, noteAnswer, probeMs } from '../connection';
import { languageAtom } from '../i18n/language';
import { ApiError } from './errors';
import { operations } from './operations.gen';
import type { Operations } from './types.gen';

export type OperationId = keyof Operations;
export type Input<Id extends OperationId> = Operations[Id]['input'];
export type Output<Id extends OperationId> = Operations[Id]['output'];

const timeoutMs = 10_000;
const fileTimeoutMs = 200_000;

/** True once the server has refused this version of the app. */
export const isOutdatedAtom = atom(false);

/** arktype is large, so it loads beside the first request instead of before the first paint. */
export const loadValidators = () =>
  import('./validate').catch(() => {
    throw new ApiError({ code: 'unreachable' });
  });

function addressOf(template: string, params: Record<string, string | number | boolean | undefined>) {
  const query = new URLSearchParams();
  let path = template;
  for (const [name, value] of Object.entries(params)) {
    if (value === undefined) continue;
    if (path.includes(`{${name}}`)) path = path.replace(`{${name}}`, encodeURIComponent(value));
    else query.set(name, String(value));
  }
  const search = query.toString();
  return serverUrl + path + (search && `?${search}`);
}

async function exchange(url: string, init: RequestInit, file?: 'sent' | 'received') {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), file ? fileTimeoutMs : timeoutMs);
  // Started early, so that by the time-out it is known whether the connection carries anything.
  const doubt = file ? undefined : setTimeout(checkConnection, timeoutMs - probeMs);
  try {
    const response = await fetch(url, { ...init, signal: timeout.signal });
    // Read as text, a file would lose its byte order mark.
    if (file === 'received' && response.ok)
      return { response, text: '', bytes: new Uint8Array(await response.arrayBuffer()) };
    return { response, text: await response.text() };
  } catch {
    checkConnection();
    throw new ApiError({ code: 'unreachable' });
  } finally {
    clearTimeout(timer);
    clearTimeout(doubt);
  }
}

function refusalOf(status: number, text: string) {
  const error = ApiError.fromReply(status, text);
  if (error.code === 'unreachable') checkConnection();
  if (error.status === 426) getDefaultStore().set(isOutdatedAtom, true);
  return error;
}

/** One request, with no thought of signing in. */
export async function send<Id extends OperationId>(
  id: Id,
  input: Input<Id>,
  accessToken?: string,
): Promise<Output<Id>> {
  const operation: { method: string; path: string; output?: string; file?: 'sent' | 'received' } = operations[id];
  const { body, ...params } = input as { body?: unknown };
  const headers: Record<string, string> = {
    Accept: 'application/json',
    'Accept-Language': getDefaultStore().get(languageAtom),
    ...versionHeaders,
  };
  const isFile = operation.file === 'sent';
  const content = isFile ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body);
  if (body) headers['Content-Type'] = isFile ? 'application/octet-stream' : 'application/json';
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;

  const [{ response, text, bytes }, { matchesSchema }] = await Promise.all([
    exchange(addressOf(operation.path, params), { method: operation.method, headers, body: content }, operation.file),
    loadValidators(),
  ]);
  if (!response.ok) throw refusalOf(response.status, text);
  if (bytes && response.headers.has('Content-Disposition')) return bytes;
  if (!operation.output && !bytes) return undefined;
  try {
    const data: unknown = JSON.parse(text);
    if (operation.output && matchesSchema(operation.output, data)) {
      noteAnswer();
      return data as Output<Id>;
    }
  } catch {
    // Not JSON, such as a hotel network's sign-in page.
  }
  checkConnection();
  throw new ApiError({ code: 'bad_reply' });
}
