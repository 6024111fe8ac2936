import { chmodSync, cpSync, globSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fromRoot, serverDir, toolsDir } from '../lib/paths.ts';
import { Failure, probe, run, which } from '../lib/run.ts';
import { step } from '../lib/step.ts';
import { installFromCondaForge, reportFailure } from './install.ts';

const GOLANGCI_LINT = '2.12.2';
const intoTools = { GOBIN: path.join(toolsDir, 'bin'), CGO_ENABLED: '0' };

function versionIn(goMod: string, module: string) {
  const lines = readFileSync(goMod, 'utf8')
    .split('\n')
    .map((line) => line.trim().split(' '));
  const version = lines.find(([name]) => name === module)?.[1];
  if (!version) throw new Failure(`${goMod} names no version of ${module}.`);
  return version;
}

/** Brings the Go of server/go.mod into .tools/go, unless the machine's is that one or a later patch of it. */
export async function installGo() {
  const wanted = versionIn(path.join(serverDir, 'go.mod'), 'go');
  const [wantedMajor, wantedMinor, wantedPatch = 0] = wanted.split('.').map(Number);
  const [major, minor, patch = 0] = (/go([\d.]+)/.exec(probe('go', ['version']))?.[1] ?? '').split('.').map(Number);
  if (major === wantedMajor && minor === wantedMinor && patch >= wantedPatch) return;

  await step(`Fetching Go ${wanted} into .tools/go`, async () => {
    // Go publishes each release as a module, which any Go can download and check against the checksum database.
    const arch = process.arch === 'x64' ? 'amd64' : process.arch;
    const release = `golang.org/toolchain@v0.0.1-go${wanted}.${process.platform}-${arch}`;
    const { Dir } = JSON.parse(await run('go', ['mod', 'download', '-json', release])) as { Dir: string };
    const home = path.join(toolsDir, 'go');
    const fresh = `${home}.new`;
    rmSync(fresh, { recursive: true, force: true });
    cpSync(Dir, fresh, { recursive: true });
    // A module's files are read-only, never executable, and cannot be named go.mod.
    for (const entry of ['.', ...globSync('**', { cwd: fresh })]) chmodSync(path.join(fresh, entry), 0o755);
    for (const file of globSync(path.join('src', '**', '_go.mod'), { cwd: fresh })) {
      renameSync(path.join(fresh, file), path.join(fresh, path.dirname(file), 'go.mod'));
    }
    rmSync(home, { recursive: true, force: true });
    renameSync(fresh, home);
  });
}

export async function installSqlc() {
  const cwd = fromRoot('server/tools');
  const wanted = versionIn(path.join(cwd, 'go.mod'), 'github.com/sqlc-dev/sqlc');
  if (probe('sqlc', ['version']).trim() === wanted) return;
  await step(`Building sqlc ${wanted}`, () => run('go', ['install', 'tool'], { cwd, env: intoTools }));
}

export async function installGolangciLint() {
  const folder = path.join(toolsDir, 'golangci-lint');
  // conda-forge's build doesn't know its own version.
  const isPresent = () =>
    globSync(`conda-meta/golangci-lint-${GOLANGCI_LINT}-*`, { cwd: folder }).length > 0 ||
    probe('golangci-lint', ['version']).includes(` ${GOLANGCI_LINT} `);
  if (isPresent()) return;
  await step(`Installing golangci-lint ${GOLANGCI_LINT}`, async () => {
    if (which('micromamba')) {
      await installFromCondaForge(`golangci-lint=${GOLANGCI_LINT}`, folder).catch(reportFailure);
    }
    if (isPresent()) return;
    const source = `github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v${GOLANGCI_LINT}`;
    await run('go', ['install', source], { env: intoTools });
  });
}
