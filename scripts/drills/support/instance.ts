import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { serverBinary } from '../../lib/paths.ts';
import { adopt, run } from '../../lib/run.ts';
import { eventually } from './pace.ts';
import { steadyPort } from './network.ts';
import { scratchDir } from './scratch.ts';

// A developer's own settings could point at a real team's database.
for (const name of Object.keys(process.env)) if (/^(TTC_|PG)/.test(name)) Reflect.deleteProperty(process.env, name);

/** A server that can be killed and started again at one address. */
export class Instance {
  readonly origin: string;
  readonly dataDir: string;
  /** The flags that lead to its data, for other commands too. */
  readonly storage: string[];
  serveFlags: string[] = [];
  program = serverBinary;
  log = '';
  #child?: ChildProcess;
  #ended: Promise<unknown> = Promise.resolve();

  private constructor(port: number, dataDir: string, flags: string[]) {
    this.origin = `http://127.0.0.1:${port}`;
    this.dataDir = dataDir;
    this.storage = ['--data', dataDir, ...flags];
  }

  static async create(flags: string[] = [], dataDir = scratchDir()) {
    return new Instance(await steadyPort(), dataDir, flags);
  }

  /** Starts it without waiting. */
  launch() {
    const address = ['--port', new URL(this.origin).port, '--public-url', this.origin];
    const child = adopt(spawn(this.program, ['serve', ...address, ...this.storage, ...this.serveFlags]));
    for (const output of [child.stdout, child.stderr]) output.on('data', (text) => (this.log += String(text)));
    this.#child = child;
    this.#ended = once(child, 'close');
    return child;
  }

  async start() {
    const from = this.log.length;
    const child = this.launch();
    await eventually('the server is ready', () => this.log.includes('Ready: ', from) || child.exitCode !== null);
    if (child.exitCode === null) return this;
    await this.#ended;
    throw new Error(`The server stopped as it started.\n${this.log.slice(from)}`);
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.#child?.kill(signal);
    await this.#ended;
  }

  [Symbol.asyncDispose]() {
    return this.stop();
  }

  /** Runs another command of the same program on the same data. */
  command = async (...args: string[]) => (await run(this.program, [...args, ...this.storage])).trim();

  output = () => this.log;

  get pid() {
    return this.#child?.pid;
  }

  get setupLink() {
    return /http\S+#\S+/.exec(this.log)?.[0];
  }

  /** Its private Postgres. */
  get postgres() {
    const lines = readFileSync(path.join(this.dataDir, 'postgres/data/postmaster.pid'), 'utf8').split('\n');
    // Read while it is being written, the file would give pid 0, which stands for the whole process group.
    if (lines.length < 5) throw new Error('Postgres is still starting.');
    return { pid: Number(lines[0]), url: `postgres://ttc@/postgres?port=5432&host=${lines[4]}` };
  }
}
