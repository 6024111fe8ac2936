// Keeps data made by this version, which the upgrade drill of every later one must open.
import { existsSync } from 'node:fs';
import path from 'node:path';
import manifest from '../package.json' with { type: 'json' };
import { buildServer } from './builds/server.ts';
import { freeze, releasesDir } from './drills/support/releases.ts';
import { main } from './lib/main.ts';
import { Failure } from './lib/run.ts';
import { step } from './lib/step.ts';
import { setUp } from './setup/needs.ts';

await main(async () => {
  const folder = path.join(releasesDir, manifest.version);
  if (existsSync(folder))
    throw new Failure(`${manifest.version} is already frozen. Raise the version in package.json.`);
  await setUp(['go', 'postgres', 'ffmpeg']);
  await buildServer();
  await step(`Freezing the demo team in ${folder}`, () => freeze(folder));
});
