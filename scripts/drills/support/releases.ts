import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { cpSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fromRoot } from '../../lib/paths.ts';
import { recordAnswers, type Answers } from './answers.ts';
import { Instance } from './instance.ts';

export const releasesDir = fromRoot('server/testdata/releases');
export const migrationsDir = fromRoot('server/migrations');

/** What lies beside the backup of a release's demo team. */
interface Release {
  recoveryKey: string;
  migrations: string[];
  answers: Answers;
}

const describeMigrations = () =>
  globSync('*.sql', { cwd: migrationsDir })
    .sort()
    .map((name) => `${name} ${hash('sha256', readFileSync(path.join(migrationsDir, name)))}`);

/** Makes the demo team with this version, and keeps its backup and what its people were answered. */
export async function freeze(folder: string) {
  await using server = await (await Instance.create(['--demo', '--no-backups'])).start();
  const answers = await recordAnswers(server.origin);
  await server.command('backup');
  const release: Release = {
    recoveryKey: await server.command('recovery-key'),
    migrations: describeMigrations(),
    answers,
  };
  cpSync(path.join(server.dataDir, 'ttc-backups'), path.join(folder, 'ttc-backups'), { recursive: true });
  writeFileSync(path.join(folder, 'release.json'), JSON.stringify(release));
}

/** Restores a release's team with this version, and gives its server, not yet started. */
export async function thaw(folder: string) {
  const { recoveryKey, migrations, answers } = JSON.parse(
    readFileSync(path.join(folder, 'release.json'), 'utf8'),
  ) as Release;
  assert.deepEqual(
    describeMigrations().slice(0, migrations.length),
    migrations,
    'released migrations stay as they are, and new ones come after them',
  );
  const server = await Instance.create(['--demo']);
  await server.command('restore', folder, '--recovery-key', recoveryKey);
  return { server, answers };
}
