import assert from 'node:assert/strict';
import { globSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { serverBinary, serverDir } from '../lib/paths.ts';
import { run } from '../lib/run.ts';
import { checkAnswers } from './support/answers.ts';
import { sql } from './support/postgres.ts';
import { freeze, migrationsDir, releasesDir, thaw } from './support/releases.ts';
import { scratchDir } from './support/scratch.ts';

for (const folder of globSync(`${releasesDir}/*`)) {
  test(`the data of release ${path.basename(folder)} opens whole`, async () => {
    const { server, answers } = await thaw(folder);
    await using running = await server.start();
    await checkAnswers(running.origin, answers);
  });
}

/** Builds this server with one more migration. */
async function buildNextVersion(migration) {
  const folder = scratchDir();
  const [source, overlay, program] = ['next.sql', 'overlay.json', 'ttc'].map((name) => path.join(folder, name));
  writeFileSync(source, `-- +goose Up\n${migration}\n`);
  writeFileSync(overlay, JSON.stringify({ Replace: { [path.join(migrationsDir, '99999_next.sql')]: source } }));
  const args = ['build', '-buildvcs=false', '-ldflags=-s', '-overlay', overlay, '-o', program, './cmd/ttc'];
  await run('go', args, { cwd: serverDir, env: { CGO_ENABLED: '0' } });
  return program;
}

test("this version's data meets a next version whose migration loses comments", async (t) => {
  const folder = scratchDir();
  const [next] = await Promise.all([buildNextVersion('UPDATE comments SET text = left(text, 20);'), freeze(folder)]);
  const { server, answers } = await thaw(folder);
  t.afterEach(() => server.stop());

  await t.test('frozen, it opens whole', async () => {
    await server.start();
    await checkAnswers(server.origin, answers);
    await server.command('backup');
  });

  await t.test('no upgrade begins without its backup', async () => {
    const place = path.join(server.dataDir, 'ttc-backups');
    renameSync(place, `${place}.away`);
    writeFileSync(place, 'in the way');
    server.program = next;
    await assert.rejects(server.start(), /the backup before the upgrade failed, so nothing was changed/);
    rmSync(place);
    renameSync(`${place}.away`, place);
  });

  await t.test('the upgrade runs, and the check finds what it lost', async () => {
    await server.start();
    assert.deepEqual(await sql(server.postgres.url, 'SELECT max(length(text)) FROM comments'), ['20']);
    await assert.rejects(checkAnswers(server.origin, answers), /\/comments/);
  });

  await t.test('this version refuses the newer data, and goes back to the backup from before', async () => {
    server.program = serverBinary;
    await assert.rejects(server.start(), /written by a newer version/);
    const [before] = (await server.command('restore', '--list')).match(/.+before-upgrade/);
    await server.command('restore', '--replace', '--at', before);
    await server.start();
    await checkAnswers(server.origin, answers);
  });
});
