import { existsSync } from 'node:fs';
import { fromRoot } from '../lib/paths.ts';
import { run } from '../lib/run.ts';
import { unlessCurrent } from '../lib/step.ts';

/** Makes node_modules match the lock file. */
export function installPackages() {
  // npm writes this file last. After a finished install, changing only what differs takes seconds.
  const command = existsSync(fromRoot('node_modules/.package-lock.json')) ? ['install', '--no-save'] : ['ci'];
  return unlessCurrent(
    {
      title: 'Installing the npm packages',
      inputs: { files: ['package-lock.json'], settings: [process.platform, process.arch] },
      output: fromRoot('node_modules'),
      stamp: fromRoot('node_modules/.stamp'),
    },
    () => run('npm', [...command, '--include=dev']),
  );
}
