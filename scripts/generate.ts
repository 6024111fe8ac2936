import { writeGenerated } from './builds/generated.ts';
import { main } from './lib/main.ts';
import { setUp } from './setup/needs.ts';

await main(async () => {
  await setUp(['sqlc']);
  await writeGenerated();
});
