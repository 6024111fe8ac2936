import { serverBinary, serverDir } from '../lib/paths.ts';
import { probe, run } from '../lib/run.ts';
import { unlessCurrent, type Inputs } from '../lib/step.ts';

/** Go embeds only what lies below a package's folder. */
export const embeddedWebDir = 'server/internal/platform/webapp/build';

export const serverSources: Inputs = {
  files: ['server/**'],
  except: ['**/*_test.go', '**/testdata', 'server/tools', embeddedWebDir],
};

export const buildServer = () =>
  unlessCurrent(
    {
      title: 'Building the server',
      inputs: { ...serverSources, settings: probe('go', ['version']) },
      output: serverBinary,
    },
    () =>
      run('go', ['build', '-buildvcs=false', '-o', serverBinary, './cmd/ttc'], {
        cwd: serverDir,
        env: { CGO_ENABLED: '0' },
      }),
  );
