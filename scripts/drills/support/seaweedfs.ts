import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { globSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { steadyPort } from './network.ts';
import { eventually } from './pace.ts';
import { scratchDir } from './scratch.ts';

/** A real S3 service on loopback, with one empty bucket named `team`. */
export async function startSeaweedFS() {
  const folder = scratchDir();
  const keys = { accessKey: 'drill', secretKey: 'the secret key of the drill' };
  const identity = { name: 'team', credentials: [keys], actions: ['Read', 'Write', 'List'] };
  writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = new Map<string, number>();
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports.set(flag, await steadyPort());
  }
  const flags = `-ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.peers=none -dir=.
    -master.volumeSizeLimitMB=1024 -volume.max=32 -volume.minFreeSpace=0 -filer.localSocket=filer.sock
    -s3 -s3.config=s3.json -s3.iam=false -s3.port.iceberg=0 -s3.localSocket=s3.sock`.split(/\s+/);
  const child = spawn(
    'weed',
    ['-logdir=.', 'server', ...flags, ...[...ports].map(([flag, port]) => `-${flag}=${port}`)],
    {
      cwd: folder,
      env: { PATH: process.env.PATH, HOME: folder },
      stdio: 'ignore',
    },
  );
  // Asked politely, it takes half a minute to stop.
  const kill = () => child.kill('SIGKILL');
  process.prependListener('exit', () => {
    kill();
    for (const socket of globSync([...ports.values()].map((port) => `/tmp/seaweedfs-*-${port}.sock`)))
      rmSync(socket, { force: true });
  });

  const filer = `http://127.0.0.1:${ports.get('filer.port')}`;
  const origin = `http://127.0.0.1:${ports.get('s3.port')}`;
  await eventually('SeaweedFS stores files', async () => {
    await fetch(origin);
    return (await fetch(`${filer}/buckets/team/ready`, { method: 'PUT', body: 'ready' })).ok;
  });
  return { ...keys, origin, stop: async () => kill() && (await once(child, 'exit')) };
}
