import { drillNeeds, runDrills } from './drills/run.ts';
import { main } from './lib/main.ts';
import { setUp } from './setup/needs.ts';

await main(async () => {
  await setUp(drillNeeds);
  await runDrills('full', process.argv.slice(2));
});
