import { randomUUID } from 'node:crypto';

import { send } from '@/core/api/transport';

export const password = 'violet walrus juggles 41 teapots';

/** Both presets share one server, so whatever a test looks for has a name of its own. */
export const unique = (name) => `${name} ${randomUUID().slice(0, 6)}`;

/** Someone elsewhere, who prepares through the API what a test is not about. */
function personOf({ accessToken, profileId }, details) {
  const call = (id, input = {}) => send(id, input, accessToken);
  const create = (id, body, path = {}) => call(id, { ...path, body: { id: randomUUID(), ...body } });
  return { ...details, id: profileId, call, create };
}

let signedInOwner;

export function theOwner() {
  const email = 'owner@team.example';
  return (signedInOwner ??= send('signIn', { body: { email, password } }).then((tokens) =>
    personOf(tokens, { email }),
  ));
}

export async function applicant(details = {}) {
  const who = { displayName: unique('Sam'), email: `${randomUUID()}@team.example`, ...details };
  return personOf(await send('signUp', { body: { ...who, password, language: 'en', acceptRules: true } }), who);
}

export async function member(details) {
  const person = await applicant(details);
  await (await theOwner()).call('approveMember', { id: person.id });
  return person;
}

export async function course(title, lessons) {
  const owner = await theOwner();
  const { id } = await owner.create('createCourse', { title });
  for (const lesson of lessons) {
    const created = await owner.create('createLesson', { body: 'The text of the lesson.', ...lesson }, { id });
    await owner.call('publishLesson', { id: created.id });
  }
  return owner.call('publishCourse', { id });
}

export async function conversation(from, to, text) {
  const { id } = await from.call('openConversation', { body: { memberId: to.id } });
  await from.create('sendMessage', { text }, { id });
  return id;
}
