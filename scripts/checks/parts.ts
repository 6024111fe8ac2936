import { rmSync } from 'node:fs';
import path from 'node:path';
import { expoExport } from '../builds/expo.ts';
import { checkGenerated } from '../builds/generated.ts';
import { buildServer } from '../builds/server.ts';
import { buildWeb } from '../builds/web.ts';
import { drillNeeds, runDrills } from '../drills/run.ts';
import { createTeam } from '../lib/api.ts';
import { appDir, fromRoot, root, serverDir, toolsDir } from '../lib/paths.ts';
import { startPushStandIn } from '../lib/push-stand-in.ts';
import { Failure, run } from '../lib/run.ts';
import { startScratchServer } from '../lib/server-process.ts';
import { step } from '../lib/step.ts';
import type { Need } from '../setup/needs.ts';

/** One part of `npm test`, which `npm run test:<name>` runs alone. */
export interface Part {
  about: string;
  needs: Need[];
  /** `args` are for the part's test runner: `npm run test:e2e -- --grep quiz`. */
  check: (args: string[]) => Promise<unknown>;
}

const show = (command: string, args: string[], cwd = root, env = {}) => run(command, args, { cwd, env, live: true });

/** Runs checks side by side, and reports all that fail. */
async function together(...checks: Promise<unknown>[]) {
  const failures = (await Promise.allSettled(checks)).filter((result) => result.status === 'rejected');
  if (failures.length > 0) throw new Failure(failures.map(({ reason }) => (reason as Error).message).join('\n\n'));
}

async function checkGoFormat() {
  const unformatted = await run('gofmt', ['-l', '-s', 'server']);
  if (unformatted) throw new Failure(`${unformatted}These files need \`npm run format\`.`);
}

function lintGo() {
  // Cached findings name their files in full, so they hold only for a checkout at this path.
  const cache = path.join(toolsDir, 'cache/golangci-lint', root);
  return run('golangci-lint', ['run'], { cwd: serverDir, env: { CGO_ENABLED: '0', GOLANGCI_LINT_CACHE: cache } });
}

async function exportForPhones() {
  const out = fromRoot('build/phones');
  rmSync(out, { recursive: true, force: true });
  // Hermes publishes no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await step('Bundling for iOS and Android', () => expoExport(out, '-p', 'ios', '-p', 'android', ...bytecode));
}

export const parts: Record<string, Part> = {
  format: {
    about: 'Prettier and gofmt',
    needs: ['go'],
    check: () => together(run('prettier', ['--check', '.']), checkGoFormat()),
  },
  types: {
    about: 'tsc on the app and the tooling',
    needs: [],
    check: () => together(run('tsc', ['--noEmit', '-p', 'app']), run('tsc', ['-p', '.'])),
  },
  structure: {
    about: 'the dependency rules of the app',
    needs: [],
    check: () => run('depcruise', ['app/src']),
  },
  drift: {
    about: 'generated queries, contract and client are current',
    needs: ['sqlc'],
    check: () => together(checkGenerated(), run('go', ['mod', 'tidy', '-diff'], { cwd: serverDir })),
  },
  lint: {
    about: 'ESLint and golangci-lint',
    needs: ['golangci-lint'],
    check: () => together(run('eslint', ['--max-warnings=0', '.']), lintGo()),
  },
  scripts: {
    about: 'tests of the tooling',
    needs: [],
    check: (args) => show('node', ['--test', '--test-reporter=dot', ...args, '{scripts,bench}/**/*.test.ts']),
  },
  server: {
    about: 'Go tests on Postgres, with the race detector',
    needs: ['race', 'postgres', 'ffmpeg'],
    check: async (args) => {
      await show('go', ['test', '-race', ...(args.length > 0 ? args : ['./...'])], serverDir, { CGO_ENABLED: '1' });
      if (args.length === 0) await show('go', ['test', './internal/demo'], serverDir, { CGO_ENABLED: '0' });
    },
  },
  drills: {
    about: 'crashes, a full disk, a restore, an upgrade and two instances, in short',
    needs: drillNeeds,
    check: (names) => runDrills('short', names),
  },
  app: {
    about: "Jest, under Expo's iOS and Android presets",
    needs: ['go', 'postgres', 'ffmpeg'],
    check: async (args) => {
      await buildServer();
      const pushService = await startPushStandIn();
      const server = await startScratchServer(['--push-url', pushService.origin]);
      try {
        await createTeam(server);
        process.env.TEST_SERVER_URL = server.origin;
        process.env.TEST_PUSH_URL = pushService.origin;
        await show('jest', args, appDir);
      } finally {
        await server.stop();
        pushService.stop();
      }
    },
  },
  e2e: {
    about: 'Playwright in Chromium, against the real server',
    needs: ['go', 'postgres', 'ffmpeg', 'browser'],
    check: async (args) => {
      await Promise.all([buildServer(), process.env.TTC_WEB ?? buildWeb()]);
      await show('playwright', ['test', ...args]);
    },
  },
  phones: {
    about: 'expo export for iOS and Android, and the manifests of expo prebuild',
    needs: [],
    check: () => together(exportForPhones(), show('node', ['--test', 'scripts/checks/manifests.spec.ts'])),
  },
};
