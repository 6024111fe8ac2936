import { randomUUID } from 'node:crypto';
import type { Me, NewLesson, SignUpInput, StaffCourse, Tokens } from '../../app/src/core/api/types.gen.ts';
import { Api, createTeam, PASSWORD } from '../../scripts/lib/api.ts';
import type { Server } from '../../scripts/lib/server-process.ts';

/** Someone with an account: their profile as it was made, their password, and the API as they call it. */
export type Person = Me & { password: string; api: Api };

type Details = Partial<Pick<SignUpInput, 'displayName' | 'email' | 'language' | 'sponsorCode'>>;

async function personOf(origin: string, { accessToken }: Tokens): Promise<Person> {
  const api = new Api(origin, accessToken);
  return { ...(await api.call('getMe', {})), password: PASSWORD, api };
}

/** Questions whose right answer is always the first option, "Right". */
export const quizOf = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    prompt: `Question ${index + 1}`,
    options: ['Right', 'Wrong'],
    correctIndex: 0,
  }));

/** Prepares through the API what a test is not about. */
export class Team {
  readonly owner: Person;

  private constructor(owner: Person) {
    this.owner = owner;
  }

  static async create(server: Server) {
    return new Team(await personOf(server.origin, await createTeam(server)));
  }

  /** Someone who has signed up and waits. */
  async applicant(details: Details = {}): Promise<Person> {
    const { origin } = this.owner.api;
    const unique = randomUUID().slice(0, 8);
    const tokens = await new Api(origin).call('signUp', {
      body: {
        displayName: `Sam ${unique}`,
        email: `${unique}@team.example`,
        language: 'en',
        password: PASSWORD,
        acceptRules: true,
        ...details,
      },
    });
    return personOf(origin, tokens);
  }

  async member(details: Details = {}): Promise<Person> {
    const person = await this.applicant(details);
    await this.owner.api.call('approveMember', { id: person.id });
    return { ...person, status: 'approved' };
  }

  /** A published course. A lesson with `questions` has a quiz, and one with `instructions` an assignment. */
  async course(title: string, lessons: Omit<NewLesson, 'id'>[], coverKey?: string): Promise<StaffCourse> {
    const { api } = this.owner;
    const { id } = await api.call('createCourse', { body: { id: randomUUID(), title, coverKey } });
    for (const lesson of lessons) {
      const created = await api.call('createLesson', {
        id,
        body: { id: randomUUID(), body: 'The text of the lesson.', ...lesson },
      });
      await api.call('publishLesson', { id: created.id });
    }
    return api.call('publishCourse', { id });
  }
}
