import { parts } from './checks/parts.ts';
import { main } from './lib/main.ts';
import { Failure } from './lib/run.ts';
import { secondsSince } from './lib/step.ts';
import { setUp } from './setup/needs.ts';

await main(async () => {
  const began = performance.now();
  const [only, ...args] = process.argv.slice(2);
  const chosen = Object.entries(parts).filter(([name]) => only === undefined || name === only);
  if (chosen.length === 0)
    throw new Failure(`There is no part named ${only}. Choose from: ${Object.keys(parts).join(', ')}.`);
  await setUp(chosen.flatMap(([, part]) => part.needs));

  const summary: string[] = [];
  const failed: string[] = [];
  for (const [name, { about, check }] of chosen) {
    console.log(`\n━━ ${name}: ${about}`);
    const start = performance.now();
    await check(args).catch((error: Error) => {
      console.error(error instanceof Failure ? error.message : error);
      failed.push(name);
    });
    summary.push(`${failed.includes(name) ? '✗' : '✓'} ${name.padEnd(10)}${secondsSince(start).padStart(8)}  ${about}`);
  }

  console.log(`\n${summary.join('\n')}\n  ${'in all'.padEnd(10)}${secondsSince(began).padStart(8)}`);
  if (failed.length > 0)
    throw new Failure(`Failed. To repeat: ${failed.map((name) => `npm run test:${name}`).join('; ')}`);
});
