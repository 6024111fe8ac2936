import assert from 'node:assert/strict';
import { rmSync, statfsSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { run } from '../lib/run.ts';
import { audit } from './support/audit.ts';
import { Instance } from './support/instance.ts';
import { Load } from './support/load.ts';
import { eventually, isFull } from './support/pace.ts';
import { sql } from './support/postgres.ts';
import { scratchDir } from './support/scratch.ts';

const disk = process.env.SMALL_DISK;
const skip = !disk && 'this system lets no process mount a small disk of its own';

test('a full disk loses nothing, and the server goes on by itself once there is room', { skip }, async (t) => {
  const filler = path.join(disk, 'filler');
  async function fill() {
    for (let room; (room = statfsSync(disk)).bavail > 0;) {
      const size = (statSync(filler, { throwIfNoEntry: false })?.size ?? 0) + Math.ceil(room.bavail * 0.9) * room.bsize;
      await run('fallocate', ['-l', String(size), filler], { env: { LC_ALL: 'C' } }).catch((error) =>
        assert.match(error.message, /No space/),
      );
    }
  }
  await using server = await (await Instance.create([], scratchDir(disk))).start();
  const { url } = server.postgres;
  const load = await Load.on(server);
  t.after(() => t.passed || console.error(server.log.slice(-4000)));
  load.start();

  const mishaps = {
    async 'uploads and backups are refused, and reading goes on'() {
      await eventually('an upload is refused', () => load.setbacks.has(507));
      assert.notEqual((await load.owner.call('listPosts', {})).items.length, 0);
      await assert.rejects(server.command('backup'), /not enough free disk|No space left/);
    },
    async 'Postgres stops, and comes back on its reserve'() {
      await eventually('Postgres stops', async () => {
        await sql(url, 'SELECT txid_current(), pg_switch_wal()').catch(() => undefined);
        return server.log.includes('the database stopped');
      });
      await eventually('the owner is warned', async () => (await load.owner.call('getServerStatus', {})).disk.isLow);
    },
    async 'the reserve is taken too'() {
      await eventually('Postgres gives up', async () => {
        await fill();
        await sql(url, 'SELECT txid_current(), pg_switch_wal()').catch(() => undefined);
        return server.log.includes('the database starts once there is room');
      });
      await assert.rejects(load.owner.call('getMe', {}), /503/);
    },
    async 'the server is killed too'() {
      await server.stop('SIGKILL');
      await fill();
      server.launch();
    },
  };
  for (const [name, mishap] of Object.entries(mishaps)) {
    await load.progress(isFull ? 400 : 60);
    await fill();
    await t.test(name, mishap);
    await sleep(isFull ? 5000 : 1000);
    rmSync(filler);
  }

  await load.progress(100);
  await load.stop();
  await audit(load, server.origin, url);
  assert.match(await server.command('backup'), /Backed up/);
  t.diagnostic(String(load));
});
