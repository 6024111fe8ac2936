import { buildServer } from './builds/server.ts';
import { buildWeb } from './builds/web.ts';
import { main } from './lib/main.ts';
import { serverBinary, typedIn, webDir } from './lib/paths.ts';
import { setUpPrograms, needsToServe } from './setup/needs.ts';
import { installPackages } from './setup/packages.ts';

await main(async () => {
  const flags = process.argv.slice(2);
  const wantsHelp = flags.includes('--help') || flags.includes('-h');
  await Promise.all([
    setUpPrograms(wantsHelp ? ['go'] : needsToServe(flags)).then(buildServer),
    wantsHelp || installPackages().then(() => buildWeb()),
  ]);
  // The server takes over this process, so signals and the exit status are its own.
  process.chdir(typedIn);
  process.execve?.(serverBinary, [serverBinary, 'serve', '--web', webDir, ...flags]);
});
