import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { serverBinary } from './paths.ts';
import { adopt, Failure } from './run.ts';

export interface Server {
  /** Such as http://127.0.0.1:41234, with no slash at the end. */
  origin: string;
  /** The one-time link with which the owner creates the team, while there is no owner. */
  setupLink: string | undefined;
  pid: number | undefined;
  /** All that it has printed. */
  output: () => string;
  stop: () => Promise<void>;
}

interface Options {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  onLine?: (line: string) => void;
}

/** Runs `ttc serve` and waits until it is ready. */
export async function startServer(flags: string[], { cwd, env, onLine }: Options = {}): Promise<Server> {
  const child = adopt(spawn(serverBinary, ['serve', ...flags], { cwd, env, stdio: ['ignore', 'pipe', 'pipe'] }));
  const exited = once(child, 'close');
  const lines: string[] = [];
  const output = () => lines.join('\n');

  const readyUrl = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lines.push(line);
        onLine?.(line);
        const url = /^Ready: (\S+)/.exec(line)?.[1];
        if (url) resolve(url);
      });
    }
    exited.then(() => reject(new Failure(`The server stopped as it started.\n${onLine ? '' : output()}`)), reject);
  });

  return {
    origin: new URL(readyUrl).origin,
    setupLink: /https?:\/\/\S+#\S+/.exec(output())?.[0],
    pid: child.pid,
    output,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

/** A developer's own settings could point at a real team's database. */
export const withoutOwnSettings = () =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('TTC_')));

/** A server of an empty team, on a free port and a folder that goes when it stops. */
export async function startScratchServer(flags: string[] = []): Promise<Server & { dataDir: string }> {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'ttc-'));
  function discard() {
    process.off('exit', discard);
    rmSync(dataDir, { recursive: true, force: true, maxRetries: 5 });
  }
  process.on('exit', discard);
  const server = await startServer(['--port', '0', '--data', dataDir, ...flags], { env: withoutOwnSettings() });
  return { ...server, dataDir, stop: () => server.stop().then(discard) };
}
