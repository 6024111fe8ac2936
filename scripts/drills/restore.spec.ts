import assert from 'node:assert/strict';
import { cpSync, existsSync, globSync, rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { Api, PASSWORD } from '../lib/api.ts';
import { audit } from './support/audit.ts';
import { Instance } from './support/instance.ts';
import { Load } from './support/load.ts';
import { isFull } from './support/pace.ts';
import { sql } from './support/postgres.ts';
import { scratchDir } from './support/scratch.ts';

/** The schema, and a digest of each table but those about the machine itself and what waits to be erased. */
async function contentsOf({ postgres: { url } }) {
  const tables = await sql(
    url,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'
     AND tablename NOT IN ('pairing', 'backup_places', 'throttles', 'vacated_folders')`,
  );
  const digests = tables.map(
    (table) => `SELECT concat_ws(' ', '${table}', count(*), md5(string_agg(t::text, '' ORDER BY t::text)))
      FROM ${table} t ${table === 'uploads' ? "WHERE state <> 'released'" : ''}`,
  );
  const schema = [
    "SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'",
    'SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal',
    "SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace",
  ];
  return sql(url, `${[...digests, ...schema].join(' UNION ALL ')} ORDER BY 1`);
}

test('a backup taken under load and deletions brings the team back, without those who left', async (t) => {
  const [place, placeAfterFirstBackup] = [scratchDir(), scratchDir()];
  await using lost = await (await Instance.create(['--backup-to', place, '--no-backups'])).start();
  const load = await Load.on(lost);
  const { key } = await load.owner.call('showRecoveryKey', { body: { password: PASSWORD } });
  load.start();
  await load.progress(isFull ? 5000 : 200);

  const group = () => Promise.all(Array.from({ length: isFull ? 10 : 2 }, () => load.passerBy()));
  const [before, during, after] = [await group(), await group(), await group()];
  async function leave(people) {
    for (const { api } of people) await api.call('deleteAccount', { body: { password: PASSWORD } });
  }
  await leave(before);
  const from = Date.now();
  await Promise.all([lost.command('backup'), leave(during)]);
  const moment = { from, to: Date.now() };
  await load.progress();
  await leave(after);
  cpSync(place, placeAfterFirstBackup, { recursive: true });

  await load.stop();
  await lost.command('backup');
  const contents = await contentsOf(lost);
  await lost.stop();
  rmSync(lost.dataDir, { recursive: true });

  async function restore(source) {
    const server = await Instance.create(['--no-backups']);
    await server.command('restore', source, '--recovery-key', key);
    return server.start();
  }

  await t.test('all that was acknowledged before it, with every file', async () => {
    await using server = await restore(placeAfterFirstBackup);
    await audit(load, server.origin, server.postgres.url, moment);
    const files = path.join(server.dataDir, 'files');
    for (const name of await sql(
      server.postgres.url,
      "SELECT key FROM uploads WHERE state IN ('stored', 'attached')",
    )) {
      assert.ok(existsSync(path.join(files, name)) && existsSync(path.join(files, `${name}.small.jpg`)), name);
    }
    for (const { id, email } of [...before, ...during, ...after]) {
      await assert.rejects(new Api(server.origin).call('signIn', { body: { email, password: PASSWORD } }), /401/);
      assert.deepEqual(globSync(`*/${id}/*`, { cwd: files }), []);
    }
  });

  await t.test('the same rows in every table, on which work goes on', async () => {
    await using server = await restore(place);
    assert.deepEqual(await contentsOf(server), contents);
    load.start(server.origin);
    await load.progress(100);
    await load.stop();
    await audit(load, server.origin, server.postgres.url);
  });
  t.diagnostic(String(load));
});
