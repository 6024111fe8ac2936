import { which } from '../lib/run.ts';
import { installGo, installGolangciLint, installSqlc } from './go.ts';
import { installPrograms } from './install.ts';
import { installPackages } from './packages.ts';
import { anyGo, cCompiler, chromium, ffmpeg, notoFonts, postgres, seaweedfs, type Program } from './programs.ts';

const programsFor = {
  go: [anyGo],
  sqlc: [anyGo],
  'golangci-lint': [anyGo],
  race: [anyGo, cCompiler],
  postgres: [postgres],
  ffmpeg: [ffmpeg],
  // Linux distributions have no package of it. Without micromamba, its drill says that it is skipped.
  seaweedfs: which('micromamba', 'brew') ? [seaweedfs] : [],
  browser: [chromium, notoFonts],
} satisfies Record<string, Program[]>;

export type Need = keyof typeof programsFor;

/** Installs the programs behind these needs, with one call to the package manager. */
export async function setUpPrograms(needs: Need[]) {
  const programs = [...new Set(needs.flatMap((need) => programsFor[need]))];
  await installPrograms(programs);
  if (programs.includes(anyGo)) await installGo();
  await Promise.all([
    needs.includes('sqlc') && installSqlc(),
    needs.includes('golangci-lint') && installGolangciLint(),
  ]);
}

/** The same, and the npm packages meanwhile. */
export async function setUp(needs: Need[]) {
  await Promise.all([installPackages(), setUpPrograms(needs)]);
}

/** What `ttc serve` needs with these flags. */
export function needsToServe(flags: string[]): Need[] {
  const isSet = (flag: string, variable: string) =>
    Boolean(process.env[variable]) || flags.some((typed) => typed.split('=')[0] === flag);
  const needs: Need[] = ['go', 'ffmpeg'];
  if (!isSet('--database-url', 'TTC_DATABASE_URL')) needs.push('postgres');
  return needs;
}
