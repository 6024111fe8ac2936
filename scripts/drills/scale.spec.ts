import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Api } from '../lib/api.ts';
import { addVideo } from '../lib/lesson-video.ts';
import { startPushStandIn } from '../lib/push-stand-in.ts';
import { which } from '../lib/run.ts';
import { sampleVideo } from '../lib/sample-files.ts';
import { audit } from './support/audit.ts';
import { Instance } from './support/instance.ts';
import { Load } from './support/load.ts';
import { startRelay } from './support/network.ts';
import { eventually, isFull } from './support/pace.ts';
import { sql, startRentedPostgres } from './support/postgres.ts';
import { startSeaweedFS } from './support/seaweedfs.ts';

const skip = !which('weed') && 'SeaweedFS is not installed';
const MEGABYTE = 1 << 20;

describe('two instances on an external Postgres and SeaweedFS', { skip }, () => {
  let s3, postgres, pushService, toBucket, balancer, load, first, second, shared, recoveryKey;
  const bucket = (use, flag, secretKey = s3.secretKey) => [
    ...[flag, `${toBucket.origin}/team/${use}`],
    ...[`--${use}-access-key`, s3.accessKey, `--${use}-secret-key`, secretKey],
  ];
  const at = (instance, { accessToken }) => new Api(instance.origin, accessToken);

  // The team begins on one machine, and moves as docs/scaling.md says.
  before(async () => {
    [s3, postgres, pushService] = await Promise.all([startSeaweedFS(), startRentedPostgres(), startPushStandIn()]);
    toBucket = await startRelay([s3.origin]);
    const backups = bucket('backup', '--backup-to');
    await using single = await (await Instance.create([...backups, '--no-backups'])).start();
    load = await Load.on(single);
    load.start();
    await load.progress(100);
    await load.stop();
    await single.stop();
    await single.command('backup');
    recoveryKey = await single.command('recovery-key');

    const secret = readFileSync(path.join(single.dataDir, 'secret'), 'utf8');
    shared = {
      database: ['--database-url', `${postgres.url}&pool_max_conns=10`],
      files: bucket('files', '--files-bucket'),
      backups,
    };
    shared.secret = ['--secret', secret];
    first = await Instance.create(Object.values(shared).flat());
    second = await Instance.create(Object.values(shared).flat());
    await first.command('restore');
    balancer = await startRelay([first.origin, second.origin]);
    first.serveFlags = second.serveFlags = ['--public-url', balancer.origin, '--push-url', pushService.origin];
    await Promise.all([first.start(), second.start()]);
    load.owner.origin = balancer.origin;
  });

  after(async () => {
    await Promise.all([first?.stop(), second?.stop()]);
    await Promise.all([s3?.stop(), postgres?.stop(), pushService?.stop()]);
  });

  test('the team has moved whole', () => audit(load, second.origin, postgres.url));

  test('an instance with a wrong setting names it and stops', async () => {
    for (const [change, message] of [
      [{ secret: [] }, /another secret. Set TTC_SECRET/],
      [{ files: [] }, /files elsewhere. Check --files-bucket/],
      [{ files: bucket('files', '--files-bucket', 'mistyped') }, /--files-bucket and its two keys/],
    ]) {
      await using stray = await Instance.create(Object.values({ ...shared, ...change }).flat());
      await assert.rejects(stray.start(), message);
    }
  });

  test("a restore keeps off the running team's database and bucket", async () => {
    const rehearsal = await Instance.create(Object.values({ ...shared, database: [] }).flat());
    await assert.rejects(rehearsal.command('restore'), /already holds a team's files/);
    const third = await Instance.create(Object.values(shared).flat());
    await assert.rejects(third.command('restore', '--replace'), /Stop every server/);
  });

  test('a message sent to one reaches a socket on the other', async () => {
    const { api, conversationId } = await load.join();
    const socket = new WebSocket(`${second.origin}/ws`, ['ttc', `bearer.${load.owner.accessToken}`]);
    const frames = [];
    socket.addEventListener('message', ({ data }) => frames.push(JSON.parse(data)));
    await once(socket, 'message');
    const id = randomUUID();
    await at(first, api).call('sendMessage', { id: conversationId, body: { id, text: 'Across' } });
    load.journal.push({ table: 'messages', id, sentAt: 0, ackedAt: 0 });
    await eventually('it arrives', () =>
      frames.some(({ event, id }) => event === 'message.new' && id === conversationId),
    );
    socket.close();
  });

  test('each job runs once: announcements, their pushes and the daily backup', async () => {
    const member = await load.join();
    await member.api.call('registerPhone', { body: { token: 'ExponentPushToken[drill]' } });
    const ids = Array.from({ length: 8 }, () => randomUUID());
    await Promise.all(
      ids.map((id, n) =>
        at(n % 2 ? first : second, load.owner).call('createPost', { body: { id, text: 'News', pinned: true } }),
      ),
    );
    const delivered = async () => (await (await fetch(`${pushService.origin}/delivered`)).json()).data ?? [];
    await eventually('they are pushed', async () => (await delivered()).length >= ids.length);
    await eventually('it is taken', async () => 'succeededAt' in (await load.owner.call('getServerStatus', {})).backup);
    await sleep(1500);
    assert.equal((await delivered()).length, ids.length);
    const told = `SELECT target_id FROM notifications WHERE profile_id = '${member.id}' AND type = 'announcement'`;
    assert.deepEqual((await sql(postgres.url, told)).sort(), ids.sort());
    assert.equal((await first.command('restore', '--list')).match(/daily/g).length, 1);
  });

  test('a rate limit counts the tries on both', async () => {
    const body = { email: 'someone@team.example', password: 'a wrong guess' };
    const answers = await Promise.all(
      Array.from({ length: 16 }, (_, n) =>
        at(n % 2 ? first : second, {})
          .call('signIn', { body })
          .catch(String),
      ),
    );
    const count = (code) => answers.filter((answer) => answer.includes(code)).length;
    assert.deepEqual([count('wrong_credentials'), count('rate_limited')], [10, 6]);
  });

  test('a large file is served on our domain, and a range fetches little more than itself', async () => {
    const folder = await load.owner.call('createFolder', { body: { id: randomUUID(), name: 'Guides' } });
    // The second ends exactly with a part.
    for (const size of [40 * MEGABYTE + 7, 16 * MEGABYTE]) {
      const buffer = Buffer.concat([Buffer.from('%PDF-'), randomBytes(size - 10), Buffer.from('%%EOF')]);
      const key = await load.owner.upload('board_pdf', { mimeType: 'application/pdf', buffer });
      const body = { id: randomUUID(), kind: 'pdf', title: 'Guide', key };
      const { url } = await load.owner.call('createResource', { id: folder.id, body });
      assert.equal(new URL(url).origin, balancer.origin);
      const read = async (headers) => Buffer.from(await (await fetch(url, { headers })).arrayBuffer());

      toBucket.received = 0;
      assert.deepEqual(await read({ Range: 'bytes=9000000-9000999' }), buffer.subarray(9_000_000, 9_001_000));
      await sleep(200);
      assert.ok(toBucket.received < 2 * MEGABYTE, `${toBucket.received} bytes came from the bucket`);

      toBucket.hangsUpAt = 8 * MEGABYTE;
      assert.ok(buffer.equals(await read({})), 'whole, although the bucket hung up');
    }
    for (const { dataDir } of [first, second]) assert.deepEqual(globSync('files/*', { cwd: dataDir }), []);
  });

  test('a video goes through the bucket, and plays from either', async () => {
    const [course] = (await load.owner.call('listCourses', {})).items;
    const [{ id }] = (await load.owner.call('getCourse', { id: course.id })).lessons;
    await addVideo(load.owner, id, await sampleVideo(1));
    for (const instance of [first, second]) {
      const { videoUrl } = await at(instance, load.owner).call('getLesson', { id });
      const response = await fetch(videoUrl.replace(balancer.origin, instance.origin), {
        headers: { Range: 'bytes=4-7' },
      });
      assert.equal(await response.text(), 'ftyp');
    }
  });

  test('one instance dies and Postgres restarts under load', async (t) => {
    const writes = isFull ? 1000 : 80;
    load.start();
    await load.progress(writes);
    await first.stop('SIGKILL');
    await load.progress(writes);
    await postgres.restart();
    await load.progress(writes);
    await first.start();
    await load.stop();
    await audit(load, first.origin, postgres.url);
    t.diagnostic(String(load));
  });

  test('the team can move back to one machine', { skip: !isFull && 'in the full drill' }, async () => {
    await second.command('backup');
    await using single = await Instance.create([...shared.backups, '--no-backups']);
    await single.command('restore', '--recovery-key', recoveryKey);
    await single.start();
    await audit(load, single.origin, single.postgres.url);
  });
});
