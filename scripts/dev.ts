import { spawn } from 'node:child_process';
import { watch } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { metroEnvironment } from './builds/expo.ts';
import { buildServer, serverSources } from './builds/server.ts';
import { main } from './lib/main.ts';
import { appDir, serverDir, typedIn } from './lib/paths.ts';
import { freePort } from './lib/ports.ts';
import { adopt } from './lib/run.ts';
import { startServer } from './lib/server-process.ts';
import { fingerprint } from './lib/step.ts';
import { reportFailure } from './setup/install.ts';
import { needsToServe, setUp } from './setup/needs.ts';

const SETTLE_MS = 300;

/** Serves, and builds and serves again when the server's code changes. A broken build leaves the last one running. */
async function serveAndWatch(flags: string[]) {
  const start = () => startServer(flags, { cwd: typedIn, onLine: console.log });
  let built = fingerprint(serverSources);
  await buildServer();
  let server = await start();

  async function restart() {
    const current = fingerprint(serverSources);
    if (current === built) return;
    built = current;
    await buildServer();
    await server.stop();
    server = await start();
  }
  let restarts = Promise.resolve();
  let settling: NodeJS.Timeout | undefined;
  watch(serverDir, { recursive: true }, () => {
    clearTimeout(settling);
    settling = setTimeout(() => {
      restarts = restarts.then(restart).catch(reportFailure);
    }, SETTLE_MS);
  });
}

await main(async () => {
  const flags = process.argv.slice(2);
  const { values } = parseArgs({ options: { port: { type: 'string', default: '8080' } }, strict: false });
  await setUp(needsToServe(flags));

  const port = Number(values.port);
  const [serverPort, metroPort] = await Promise.all([freePort(), freePort()]);
  // Imported late, since it needs the npm packages that set-up installs.
  const { startProxy } = await import('./lib/dev-proxy.ts');
  await startProxy({ port, serverPort, metroPort });

  const metro = spawn('expo', ['start', '--localhost', '--port', `${metroPort}`], {
    cwd: appDir,
    env: { ...process.env, ...metroEnvironment() },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  adopt(metro).on('exit', (code) => process.exit(code ?? 1));
  // The server prints the address, which should work by then.
  while (!(await fetch(`http://localhost:${metroPort}/status`).catch(() => false))) await sleep(SETTLE_MS);
  await serveAndWatch([...flags, '--port', `${serverPort}`, '--public-url', `http://localhost:${port}`]);
});
