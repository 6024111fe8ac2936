import path from 'node:path';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { useProjectEnvironment } from '../../scripts/lib/environment.ts';
import { webDir } from '../../scripts/lib/paths.ts';
import { startScratchServer, type Server } from '../../scripts/lib/server-process.ts';
import { Team } from './team.ts';

interface WorkerFixtures {
  /** One real server for each worker. Its tests share it, so each makes its own people and courses. */
  server: Server;
  /** The team on `server`, with its owner. */
  team: Team;
  /** A server with the demo team, for each worker that asks for one. */
  demoServer: Server;
}

interface TestFixtures {
  /** A server for this test alone, with no team yet: open its `setupLink`, or pass it to `Team.create`. */
  emptyServer: Server;
  /** Opens a page in a browser profile of its own, for a second person. */
  anotherPage: (options?: BrowserContextOptions) => Promise<Page>;
}

useProjectEnvironment();

async function serve(use: (server: Server) => Promise<void>, ...flags: string[]) {
  const server = await startScratchServer([...flags, '--web', path.resolve(process.env.TTC_WEB ?? webDir)]);
  await use(server);
  await server.stop();
  expect(server.output(), 'the server logged no error').not.toContain('level=ERROR');
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [({}, use) => serve(use), { scope: 'worker' }],
  team: [async ({ server }, use) => use(await Team.create(server)), { scope: 'worker' }],
  demoServer: [({}, use) => serve(use, '--demo'), { scope: 'worker', timeout: 300_000 }],
  emptyServer: ({}, use) => serve(use),
  baseURL: ({ team }, use) => use(team.owner.api.origin),
  anotherPage: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
