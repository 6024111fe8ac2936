import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { audit } from './support/audit.ts';
import { Instance } from './support/instance.ts';
import { Load } from './support/load.ts';
import { eventually, isFull } from './support/pace.ts';
import { sql } from './support/postgres.ts';

const kills = isFull ? 20 : 4;

test(`no write is lost or doubled by ${kills} kills of the server, nor by restarts of Postgres`, async (t) => {
  await using server = await (await Instance.create()).start();
  const load = await Load.on(server);
  t.after(() => t.passed || console.error(server.log.slice(-4000)));
  load.start();

  let longest = 0;
  async function survive(mishap) {
    await load.progress(isFull ? 200 : 40);
    const began = performance.now();
    await mishap();
    await load.progress(12);
    longest = Math.max(longest, performance.now() - began);
  }

  for (let round = 0; round < kills; round++) {
    await survive(async () => {
      if (round % 2 === 1) process.kill(server.postgres.pid, 'SIGKILL');
      await server.stop('SIGKILL');
      if (round % 3 === 0) {
        // And again, while it recovers.
        server.launch();
        await sleep(60 + round * 15);
        await server.stop('SIGKILL');
      }
      await server.start();
    });
  }

  const checkpointer = async () =>
    Number(await sql(server.postgres.url, "SELECT pid FROM pg_stat_activity WHERE backend_type = 'checkpointer'"));
  for (const [target, signal] of [
    ['postmaster', 'SIGINT'],
    ['postmaster', 'SIGKILL'],
    ['checkpointer', 'SIGKILL'],
  ]) {
    await survive(async () => {
      const before = await checkpointer();
      assert.ok(before > 1);
      process.kill(target === 'postmaster' ? server.postgres.pid : before, signal);
      await eventually('Postgres is back', async () => (await checkpointer()) !== before);
    });
  }

  const others = "FROM pg_stat_activity WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()";
  for (let round = 0; round < 2 * kills; round++) {
    await sql(server.postgres.url, `SELECT pg_terminate_backend(pid) ${others}`);
    await load.progress(12);
  }

  await load.stop();
  await audit(load, server.origin, server.postgres.url);
  assert.ok(load.setbacks.has(0) && load.setbacks.has(503), 'the members noticed');
  t.diagnostic(`${load}; longest outage ${Math.round(longest)} ms`);

  await sql(server.postgres.url, 'DELETE FROM tasks WHERE id = (SELECT id FROM tasks LIMIT 1)');
  await assert.rejects(audit(load, server.origin, server.postgres.url), /tasks are lost/, 'the audit can fail');
});
