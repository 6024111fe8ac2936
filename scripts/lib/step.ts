import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './paths.ts';

const HEARTBEAT_MS = 20_000;

export const secondsSince = (start: number) => `${((performance.now() - start) / 1000).toFixed(1)} s`;

/** Says what is going on, and keeps saying so while it lasts. */
export async function step<Result>(title: string, work: () => Promise<Result>): Promise<Result> {
  const start = performance.now();
  console.log(`… ${title}`);
  const heartbeat = setInterval(() => console.log(`… ${title}, ${secondsSince(start)} so far`), HEARTBEAT_MS);
  try {
    const result = await work();
    console.log(`✓ ${title}: ${secondsSince(start)}`);
    return result;
  } finally {
    clearInterval(heartbeat);
  }
}

export interface Inputs {
  /** Glob patterns, from the project's root. */
  files: string[];
  except?: string[];
  /** Anything else that changes the result, such as a compiler's version. */
  settings?: unknown;
}

export function fingerprint({ files, except = [], settings = null }: Inputs, cwd = root): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of globSync(files, { cwd, exclude: except }).sort()) {
    const full = path.join(cwd, file);
    if (!statSync(full, { throwIfNoEntry: false })?.isFile()) continue;
    const content = readFileSync(full);
    hash.update(`${file}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

interface Target {
  title: string;
  inputs: Inputs;
  output: string;
  /** Where the fingerprint of the inputs is kept. */
  stamp?: string;
}

/** A step that is skipped while its output was made from the same inputs. */
export async function unlessCurrent(target: Target, work: () => Promise<unknown>) {
  const stamp = target.stamp ?? `${target.output}.stamp`;
  const wanted = fingerprint(target.inputs);
  if (existsSync(target.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  rmSync(stamp, { force: true });
  await step(target.title, work);
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, wanted);
}
