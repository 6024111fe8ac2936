import { globSync } from 'node:fs';
import path from 'node:path';
import { buildServer } from '../builds/server.ts';
import { isRoot } from '../lib/environment.ts';
import { Failure, probe, run } from '../lib/run.ts';
import type { Need } from '../setup/needs.ts';
import { scratchDir } from './support/scratch.ts';

export const drillNeeds: Need[] = ['go', 'postgres', 'ffmpeg', 'seaweedfs'];

/** The arguments with which `unshare` runs a command that alone sees a small disk, in memory, at `folder`. */
function onSmallDisk(folder: string, command: string[]) {
  const script = 'mount -t tmpfs -o size=1300m tmpfs "$0" && exec "$@"';
  if (isRoot) return ['--mount', 'sh', '-c', script, folder, ...command];
  const asMyself = ['unshare', `--map-user=${process.getuid?.()}`, `--map-group=${process.getgid?.()}`];
  return ['--map-root-user', '--mount', 'sh', '-c', script, folder, ...asMyself, ...command];
}

/** Runs the named drills, or all of them. */
export async function runDrills(form: 'short' | 'full', names: string[]) {
  const all = globSync('*.spec.ts', { cwd: import.meta.dirname }).map((file) => path.basename(file, '.spec.ts'));
  if (names.some((name) => !all.includes(name))) throw new Failure(`Choose drills from: ${all.join(', ')}.`);
  await buildServer();
  const files = (names.length > 0 ? names : all).map((name) => `scripts/drills/${name}.spec.ts`);
  const args = ['--test', '--test-reporter=spec', '--test-concurrency=3', '--test-force-exit', ...files];
  const disk = scratchDir();
  if (probe('unshare', onSmallDisk(disk, ['echo', 'mounted']))) {
    await run('unshare', onSmallDisk(disk, ['node', ...args]), { live: true, env: { DRILL: form, SMALL_DISK: disk } });
  } else {
    await run('node', args, { live: true, env: { DRILL: form } });
  }
}
