import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Document } from '../client/openapi.ts';
import { fromRoot, serverBinary, serverDir } from '../lib/paths.ts';
import { Failure, run } from '../lib/run.ts';
import { step } from '../lib/step.ts';
import { pushWords, pushWordsFile } from './push-words.ts';
import { buildServer } from './server.ts';

/** The contract and the app's client as the server's code describes them now, where the checkout differs. */
async function staleFiles(): Promise<[file: string, text: string][]> {
  await buildServer();
  const document = JSON.parse(await run(serverBinary, ['openapi'])) as Document;
  // Imported late, since it needs the npm packages that set-up installs.
  const { clientSources } = await import('../client/sources.ts');
  const files = (await clientSources(document)).set('api/openapi.json', `${JSON.stringify(document, null, 2)}\n`);
  files.set(pushWordsFile, pushWords());
  return [...files].filter(
    ([file, text]) => !existsSync(fromRoot(file)) || readFileSync(fromRoot(file), 'utf8') !== text,
  );
}

export async function writeGenerated() {
  await step('Generating the queries', () => run('sqlc', ['generate'], { cwd: serverDir }));
  for (const [file, text] of await staleFiles()) {
    mkdirSync(path.dirname(fromRoot(file)), { recursive: true });
    writeFileSync(fromRoot(file), text);
    console.log(`✓ Wrote ${file}`);
  }
}

export async function checkGenerated() {
  const problems = (await staleFiles()).map(([file]) => `${file} is out of date.`);
  await run('sqlc', ['diff'], { cwd: serverDir }).catch((error: Error) => problems.push(error.message));
  if (problems.length > 0) throw new Failure(`${problems.join('\n')}\nRun \`npm run generate\` and commit the result.`);
}
