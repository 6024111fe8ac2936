import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { Api } from '../../lib/api.ts';

/** What the demo's people were answered: by account, then by path. */
export type Answers = Record<string, Record<string, unknown>>;

/**
 * The reads whose answers stay the same as time passes, and the account that makes them.
 * In a chain, `*` stands for each id that the read before it listed.
 */
const chains = {
  member: [
    ['/me'],
    ['/courses', '/courses/*', '/lessons/*'],
    ['/courses', '/courses/*/reviews'],
    ['/certificates'],
    ['/posts', '/posts/*/comments'],
    ['/conversations', '/conversations/*/messages'],
    ['/folders', '/folders/*/resources'],
    ['/levels'],
    ['/tasks'],
    ['/goals'],
    ['/contacts'],
  ],
  leader: [['/certificates'], ['/downline/tasks'], ['/downline', '/downline/*/notes']],
  owner: [
    ['/team'],
    ['/members'],
    ['/staff/applicants'],
    ['/staff/courses', '/staff/courses/*', '/staff/lessons/*'],
    ['/staff/submissions', '/staff/submissions/*'],
    ['/staff/reports'],
  ],
};

/** Reads as one account. A file's link, which changes each minute, is replaced by a digest of the file. */
async function readerFor(origin: string, account: string) {
  const body = { email: `${account}@demo.example`, password: 'try the demo team' };
  const api = new Api(origin, (await new Api(origin).call('signIn', { body })).accessToken);
  async function get(url: string) {
    const response = await fetch(url, { headers: api.headers() });
    assert.equal(response.status, 200, url);
    return response;
  }
  async function settle(value: unknown): Promise<unknown> {
    if (typeof value === 'string') {
      const isFile = value.startsWith(`${origin}/files/`);
      return isFile ? hash('sha256', await (await get(value)).bytes()) : value.replace(origin, '');
    }
    if (Array.isArray(value)) return Promise.all(value.map(settle));
    if (typeof value !== 'object' || value === null) return value;
    // Reading makes a person active.
    const fields = Object.entries(value).filter(([name]) => !/active/i.test(name));
    return Object.fromEntries(
      await Promise.all(fields.map(async ([name, field]) => [name, await settle(field)] as const)),
    );
  }
  return async (path: string) => settle(await (await get(origin + path)).json());
}

function idsIn(answer: unknown) {
  const { items, lessons } = answer as Partial<Record<string, { id: string }[]>>;
  return (items ?? lessons ?? []).map(({ id }) => id);
}

export async function recordAnswers(origin: string): Promise<Answers> {
  const answers: Answers = {};
  for (const [account, ownChains] of Object.entries(chains)) {
    const read = await readerFor(origin, account);
    const own: Answers[string] = (answers[account] = {});
    for (const chain of ownChains) {
      let ids = [''];
      for (const pattern of chain) {
        assert.notEqual(ids.length, 0, `the demo has nothing for ${pattern}`);
        const paths = ids.map((id) => pattern.replace('*', id));
        for (const path of paths) own[path] = await read(path);
        ids = paths.flatMap((path) => idsIn(own[path]));
      }
    }
  }
  return answers;
}

/** A later version may add to an answer, and must keep the rest. */
export async function checkAnswers(origin: string, answers: Answers) {
  for (const [account, own] of Object.entries(answers)) {
    const read = await readerFor(origin, account);
    for (const [path, answer] of Object.entries(own)) {
      assert.partialDeepStrictEqual({ [path]: await read(path) }, { [path]: answer });
    }
  }
}
