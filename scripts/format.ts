import path from 'node:path';
import { main } from './lib/main.ts';
import { fromUser, serverDir } from './lib/paths.ts';
import { run } from './lib/run.ts';
import { setUp } from './setup/needs.ts';

const holdsGo = (file: string) => file.startsWith(serverDir) && ['', '.go'].includes(path.extname(file));

// Formats everything, or the files and folders that are named.
await main(async () => {
  const named = process.argv.slice(2).map(fromUser);
  const goPaths = named.length > 0 ? named.filter(holdsGo) : [serverDir];
  await setUp(['go']);
  await run(
    'prettier',
    [
      '--write',
      '--list-different',
      '--ignore-unknown',
      '--no-error-on-unmatched-pattern',
      ...(named.length > 0 ? named : ['.']),
    ],
    { live: true },
  );
  if (goPaths.length > 0) await run('gofmt', ['-l', '-s', '-w', ...goPaths], { live: true });
});
