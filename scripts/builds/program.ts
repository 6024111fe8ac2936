import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import { packagedProgram, root, serverDir, webDir } from '../lib/paths.ts';
import { probe, run } from '../lib/run.ts';
import { unlessCurrent } from '../lib/step.ts';
import { embeddedWebDir, serverSources } from './server.ts';
import { buildWeb } from './web.ts';

/** The server with the browser app inside, for this machine or the one that GOOS and GOARCH name. */
export async function buildProgram() {
  await buildWeb();
  const inputs = {
    ...serverSources,
    files: [...serverSources.files, `${path.relative(root, webDir)}.stamp`],
    settings: [manifest.version, probe('go', ['env', 'GOVERSION', 'GOOS', 'GOARCH'])],
  };
  await unlessCurrent({ title: 'Packaging the program', inputs, output: packagedProgram }, async () => {
    const embedded = path.join(root, embeddedWebDir);
    rmSync(embedded, { recursive: true, force: true });
    cpSync(webDir, embedded, { recursive: true });
    const flags = ['-buildvcs=false', '-tags=packaged', `-ldflags=-s -X main.version=${manifest.version}`];
    await run('go', ['build', ...flags, '-o', packagedProgram, './cmd/ttc'], {
      cwd: serverDir,
      env: { CGO_ENABLED: '0' },
    });
  });
}
