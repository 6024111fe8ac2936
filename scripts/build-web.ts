import { parseArgs } from 'node:util';
import { buildWeb } from './builds/web.ts';
import { main } from './lib/main.ts';
import { fromUser, webDir } from './lib/paths.ts';
import { installPackages } from './setup/packages.ts';

await main(async () => {
  const { values } = parseArgs({ options: { out: { type: 'string', default: webDir } } });
  const out = fromUser(values.out);
  await installPackages();
  await buildWeb(out);
  console.log(`The browser app is in ${out}`);
});
