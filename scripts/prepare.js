// npm runs this after every install in the checkout, where there is nothing to do, and when it
// installs the project itself from a git address, where the program has to be built first.
import { realpathSync } from 'node:fs';
import path from 'node:path';

const root = path.dirname(import.meta.dirname);
const wasTypedElsewhere = path.relative(root, realpathSync(process.env.INIT_CWD ?? root)).startsWith('..');

if (wasTypedElsewhere) {
  // The outer install's settings would send the build's own packages to its destination.
  for (const setting of ['global', 'location', 'prefix']) delete process.env[`npm_config_${setting}`];
  process.argv.push('package');
  await import('./launch.js');
}
