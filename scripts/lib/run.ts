import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, constants } from 'node:fs';
import path from 'node:path';
import { root } from './paths.ts';

/** A failure whose message says all that a person needs, so it is shown without a stack trace. */
export class Failure extends Error {}

export interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Shows the output as it comes. Otherwise it is shown only when the command fails. */
  live?: boolean;
}

const running = new Set<ChildProcess>();

/** Keeps a child from outliving this process. */
export function adopt<Child extends ChildProcess>(child: Child): Child {
  running.add(child);
  child.on('exit', () => running.delete(child));
  return child;
}

process.on('exit', () => {
  for (const child of running) child.kill();
});

/** Runs a command to its end and gives its standard output. */
export async function run(command: string, args: string[], options: RunOptions = {}): Promise<string> {
  const child = adopt(
    spawn(command, args, {
      cwd: options.cwd ?? root,
      env: { ...process.env, ...options.env },
      stdio: options.live ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    }),
  );
  let stdout = '';
  let everything = '';
  child.stdout?.setEncoding('utf8').on('data', (text: string) => {
    stdout += text;
    everything += text;
  });
  child.stderr?.setEncoding('utf8').on('data', (text: string) => (everything += text));
  await once(child, 'close');
  if (child.exitCode !== 0) {
    throw new Failure(`${everything}\n\`${[path.basename(command), ...args].join(' ').slice(0, 200)}\` failed.`.trim());
  }
  return stdout;
}

/** What a command prints, or '' when it is missing or fails. */
export function probe(command: string, args: string[], options: RunOptions = {}): string {
  const { status, stdout } = spawnSync(command, args, {
    cwd: options.cwd ?? root,
    env: { ...process.env, ...options.env },
    encoding: 'utf8',
  });
  return status === 0 ? stdout : '';
}

/** The full path of the first of these programs that is on PATH. */
export function which(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => folders.map((folder) => path.resolve(folder, name))).find(isExecutable);
}

function isExecutable(file: string) {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}
