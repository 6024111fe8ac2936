import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { appDir, toolsDir } from '../lib/paths.ts';
import { run } from '../lib/run.ts';

/** Metro keeps its cache in the temporary folder, where one made by another user would stop it. */
export function metroEnvironment() {
  const TMPDIR = path.join(toolsDir, 'cache');
  mkdirSync(TMPDIR, { recursive: true });
  return { TMPDIR };
}

export const expoExport = (outputDir: string, ...args: string[]) =>
  run('expo', ['export', '--output-dir', outputDir, ...args], { cwd: appDir, env: metroEnvironment() });
