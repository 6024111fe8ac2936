import path from 'node:path';
import { buildProgram } from './builds/program.ts';
import { main } from './lib/main.ts';
import { packagedProgram } from './lib/paths.ts';
import { run } from './lib/run.ts';
import { setUp } from './setup/needs.ts';

await main(async () => {
  await setUp(['go']);
  await buildProgram();
  // Installing from a git address, npm does the packing itself.
  if (process.env.npm_lifecycle_event === 'prepare') return;
  const folder = path.dirname(packagedProgram);
  const archive = (await run('npm', ['pack', '--ignore-scripts', '--pack-destination', folder])).trim();
  console.log(`The program: ${packagedProgram}\nThe same, for npm install: ${path.join(folder, archive)}`);
});
