// The API as end-to-end tests and the benchmark call it.
import type { Operations, UploadInput } from '../../app/src/core/api/types.gen.ts';
import { readContract } from '../client/openapi.ts';
import { readDocument } from './contract.ts';
import type { Server } from './server-process.ts';

export type OperationId = keyof Operations;
export type Input<Id extends OperationId> = Operations[Id]['input'];
export type Output<Id extends OperationId> = Operations[Id]['output'];

export const PASSWORD = 'violet walrus juggles 41 teapots';

const routes = new Map(readContract(readDocument()).operations.map((operation) => [operation.id, operation]));

/** The method, path and body of one call. */
export function requestFor<Id extends OperationId>(id: Id, input: Input<Id>) {
  const route = routes.get(id);
  if (!route) throw new Error(`api/openapi.json has no operation named ${id}.`);
  const { body, ...parameters } = input as { body?: unknown };
  const query = new URLSearchParams();
  let path = route.path;
  for (const [name, value] of Object.entries<string | undefined>(parameters)) {
    if (value === undefined) continue;
    if (path.includes(`{${name}}`)) path = path.replace(`{${name}}`, encodeURIComponent(value));
    else query.set(name, value);
  }
  return { method: route.method, path: query.size > 0 ? `${path}?${query}` : path, body };
}

async function accepted(response: Response, what: string) {
  const text = await response.text();
  if (!response.ok) throw new Error(`${what} answered ${response.status} ${text}`);
  return text;
}

/** Calls the API as one person, or as nobody. A refusal throws, with the status and the error in its message. */
export class Api {
  origin: string;
  accessToken?: string;

  constructor(origin: string, accessToken?: string) {
    this.origin = origin;
    this.accessToken = accessToken;
  }

  headers(): Record<string, string> {
    return {
      'Content-Type': 'application/json',
      ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
    };
  }

  async call<Id extends OperationId>(id: Id, input: Input<Id>): Promise<Output<Id>> {
    const { method, path, body } = requestFor(id, input);
    const response = await fetch(this.origin + path, { method, headers: this.headers(), body: JSON.stringify(body) });
    const text = await accepted(response, id);
    return (text ? JSON.parse(text) : undefined) as Output<Id>;
  }

  /** Uploads a file and gives the key to attach. */
  async upload(purpose: UploadInput['purpose'], file: { mimeType: string; buffer: Buffer }): Promise<string> {
    const { key, url } = await this.call('presignUpload', {
      body: { purpose, contentType: file.mimeType, size: file.buffer.length },
    });
    await accepted(await fetch(url, { method: 'PUT', body: new Uint8Array(file.buffer) }), 'The upload');
    return key;
  }
}

export const OWNER = { displayName: 'Nadia Berger', email: 'owner@team.example', password: PASSWORD };

/** Creates the team through the server's set-up link, and gives its owner's tokens. */
export function createTeam({ origin, setupLink }: Server) {
  const token = new URL(setupLink ?? origin).hash.slice(1);
  return new Api(origin).call('setUp', {
    body: { ...OWNER, token, language: 'en', teamName: 'Team Horizon', timeZone: 'Europe/Paris' },
  });
}
