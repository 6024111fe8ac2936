import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Api, createTeam, PASSWORD } from '../../lib/api.ts';
import { samplePhoto } from '../../lib/sample-files.ts';
import type { Instance } from './instance.ts';
import { eventually, PATIENCE_MS } from './pace.ts';
import { writes, type Member, type Stage, type Table } from './writes.ts';

const WRITERS = 6;
/** A member then makes way for a new one, well before any rate limit. */
const WRITES_EACH = 150;

/** A row that the server said it had stored. The times are those of the first try and of the answer. */
export interface Entry {
  table: Table;
  id: string;
  sentAt: number;
  /** Infinity for a write that met a rate limit: an earlier try may have stored it. */
  ackedAt: number;
}

const statusOf = (error: unknown) => Number(/ answered (\d+)/.exec(String(error))?.[1] ?? 0);

/** Members who keep writing, and who repeat each request until it is answered, as the app's users do. */
export class Load {
  readonly journal: Entry[] = [];
  /** How often each status made a member try again. 0 is no answer at all. */
  readonly setbacks = new Map<number, number>();
  readonly owner: Api;
  readonly #stage: Stage;
  #writers: Promise<void>[] = [];
  #isRunning = false;
  #failure?: Error;

  private constructor(owner: Api, stage: Stage) {
    this.owner = owner;
    this.#stage = stage;
  }

  /** Creates the team, with a course and a first post. */
  static async on(server: Instance) {
    const { accessToken, profileId } = await createTeam(server);
    const owner = new Api(server.origin, accessToken);
    const course = await owner.call('createCourse', { body: { id: randomUUID(), title: 'First steps' } });
    const lessonIds = Array.from({ length: 4 }, () => randomUUID());
    for (const id of lessonIds) {
      await owner.call('createLesson', { id: course.id, body: { id, title: 'A lesson', body: 'Its text.' } });
      await owner.call('publishLesson', { id });
    }
    await owner.call('publishCourse', { id: course.id });
    const welcome = await owner.call('createPost', { body: { id: randomUUID(), text: 'Welcome' } });
    return new Load(owner, {
      ownerId: profileId,
      lessonIds,
      postIds: [welcome.id],
      photo: await samplePhoto(160, 120),
    });
  }

  async insist<Answer>(request: () => Promise<Answer>): Promise<Answer> {
    for (const deadline = Date.now() + PATIENCE_MS; ; await sleep(100)) {
      try {
        return await request();
      } catch (error) {
        const status = statusOf(error);
        if (![0, 503, 507].includes(status) || Date.now() > deadline) throw error;
        this.setbacks.set(status, (this.setbacks.get(status) ?? 0) + 1);
      }
    }
  }

  async join(): Promise<Member> {
    const email = `${randomUUID()}@team.example`;
    const body = { email, password: PASSWORD, displayName: 'Zoé', language: 'fr', acceptRules: true } as const;
    const { accessToken, profileId: id } = await this.insist(() => new Api(this.owner.origin).call('signUp', { body }));
    const api = new Api(this.owner.origin, accessToken);
    await this.insist(() => this.owner.call('approveMember', { id }));
    const chat = await this.insist(() => api.call('openConversation', { body: { memberId: this.#stage.ownerId } }));
    const goal = { id: randomUUID(), title: 'Calls', target: 1000, deadline: '2099-01-01' };
    await this.insist(() => api.call('createGoal', { body: goal }));
    return { id, email, api, conversationId: chat.id, goalId: goal.id, lessonsDone: 0 };
  }

  /** Someone who has made every kind of write, none of it in the journal, and may thus delete their account. */
  async passerBy() {
    const member = await this.join();
    const stage = { ...this.#stage, postIds: [...this.#stage.postIds] };
    for (const write of writes) await this.insist(write(member, stage).send);
    return member;
  }

  start(origin = this.owner.origin) {
    this.owner.origin = origin;
    this.#isRunning = true;
    this.#writers = Array.from({ length: WRITERS }, (_, index) =>
      this.#keepWriting(index).catch((error: Error) => void (this.#failure ??= error)),
    );
  }

  async #keepWriting(offset: number) {
    while (this.#isRunning) {
      const member = await this.join();
      for (let turn = offset; this.#isRunning && turn < WRITES_EACH; turn++) {
        const write = writes[turn % writes.length];
        // Every seventh answer counts as lost on its way.
        if (write) await this.#record(write(member, this.#stage), turn % 7 === 0 ? 2 : 1);
        await sleep(5);
      }
    }
  }

  async #record({ table, id, send }: ReturnType<(typeof writes)[number]>, times: number) {
    const entry = { table, id, sentAt: Date.now(), ackedAt: Infinity };
    try {
      for (let time = 0; time < times; time++) {
        await this.insist(send);
        entry.ackedAt = Math.min(entry.ackedAt, Date.now());
      }
    } catch (error) {
      if (statusOf(error) !== 429) throw error;
    }
    this.journal.push(entry);
  }

  /** Waits until so many more writes have been answered. */
  async progress(count = 40) {
    const target = this.journal.length + count;
    await eventually('writes succeed', () => this.#failure !== undefined || this.journal.length >= target);
    if (this.#failure) throw this.#failure;
  }

  async stop() {
    this.#isRunning = false;
    await Promise.all(this.#writers);
    if (this.#failure) throw this.#failure;
  }

  toString() {
    const setbacks = [...this.setbacks].map(([status, count]) => `${count} after ${status || 'no answer'}`);
    return `${this.journal.length} writes; tries repeated: ${setbacks.join(', ') || 'none'}`;
  }
}
