import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fromRoot, serverDir } from './paths.ts';
import { adopt, run } from './run.ts';

/** Runs the server tests' stand-in for Expo's push service, on loopback. */
export async function startPushStandIn() {
  const program = fromRoot('build/push-stand-in');
  await run('go', ['build', '-buildvcs=false', '-o', program, './internal/platform/expo/expotest/serve'], {
    cwd: serverDir,
    env: { CGO_ENABLED: '0' },
  });
  const child = adopt(spawn(program, { stdio: ['pipe', 'pipe', 'inherit'] }));
  const [origin] = (await once(createInterface({ input: child.stdout }), 'line')) as [string];
  return { origin, stop: () => void child.kill() };
}
