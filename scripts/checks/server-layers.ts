import { serverDir } from '../lib/paths.ts';
import { Failure, run } from '../lib/run.ts';

/** A package imports from its own layer and from those before it. Go itself refuses cycles. */
const LAYERS = [
  ['migrations', 'internal/platform'],
  ...[
    ['access', 'member', 'media', 'notification', 'points', 'settings'],
    ['auth', 'course', 'feed', 'chat', 'calendar', 'board', 'task', 'goal', 'contact'],
    ['team', 'moderation', 'home', 'account'],
  ].map((tier) => tier.map((feature) => `internal/feature/${feature}`)),
  ['internal/app', 'internal/demo', 'internal/apptest'],
  ['cmd'],
];

const isWithin = (folder: string, parent: string) => `${folder}/`.startsWith(`${parent}/`);
const layerOf = (folder: string) => LAYERS.findIndex((layer) => layer.some((parent) => isWithin(folder, parent)));

/** What is wrong with a package's imports. Both are given as folders of the server. */
export function layerFaults(folder: string, imports: string[]): string[] {
  if (layerOf(folder) < 0) return [`${folder} has no layer. Give it one in scripts/checks/server-layers.ts.`];
  return imports.flatMap((imported) => {
    if (layerOf(imported) > layerOf(folder)) return `${folder} imports ${imported}, which stands above it.`;
    const owner = /^(.+)\/store$/.exec(imported)?.[1];
    return owner && !isWithin(folder, owner) ? `${folder} imports ${imported}, the queries of another package.` : [];
  });
}

export async function checkServerLayers() {
  const listing = await run('go', ['list', '-f', '{{.ImportPath}} {{join .Imports " "}}', './...'], { cwd: serverDir });
  const faults = listing
    .trim()
    .split('\n')
    .flatMap((line) => {
      const [folder = '', ...imports] = line.split(' ').flatMap((name) => /^ttc\/(.+)/.exec(name)?.[1] ?? []);
      return layerFaults(folder, imports);
    });
  if (faults.length > 0) throw new Failure(faults.join('\n'));
}
