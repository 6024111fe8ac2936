import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { adopt, run } from '../../lib/run.ts';
import { findPostgres } from '../../setup/programs.ts';
import { steadyPort } from './network.ts';
import { eventually } from './pace.ts';
import { scratchDir, unprivileged } from './scratch.ts';

const programs = findPostgres() ?? '';

/** Gives a query's rows, each as one line. */
export async function sql(url: string, query: string) {
  const output = await run(path.join(programs, 'psql'), ['-XqAt', '-c', query, url]);
  return output.split('\n').filter(Boolean);
}

/** A Postgres as a provider rents it: reached over the network, by a user with a password and no special rights. */
export async function startRentedPostgres() {
  const folder = scratchDir();
  const port = await steadyPort();
  const options = { ...unprivileged, cwd: folder, stdio: 'ignore' } as const;
  const locale = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';
  const settings = `data -N -U provider -E UTF8 --locale=${locale} --auth-local=trust --auth-host=scram-sha-256`;
  execFileSync(path.join(programs, 'initdb'), settings.split(' '), options);

  const asProvider = (query: string) => sql(`postgres://provider@/postgres?port=${port}&host=${folder}`, query);
  async function start() {
    const args = ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', folder];
    const started = adopt(spawn(path.join(programs, 'postgres'), args, options));
    await eventually('Postgres answers', () => asProvider('SELECT'));
    return started;
  }
  let child = await start();
  await asProvider("CREATE USER team PASSWORD 'p@ss word/é'");
  await asProvider('CREATE DATABASE team OWNER team');

  async function crash() {
    child.kill('SIGQUIT');
    await once(child, 'exit');
  }
  return {
    url: `postgres://team:${encodeURIComponent('p@ss word/é')}@127.0.0.1:${port}/team?sslmode=disable`,
    stop: crash,
    async restart() {
      await crash();
      child = await start();
    },
  };
}
