// The way into every npm script. It runs on Node 20 with nothing installed, finds or fetches the Node
// that the project needs, and hands over to a TypeScript script: `node scripts/launch.js start --demo`.
// package.json calls it with `exec`, or the signals that npm passes on would stop at the shell.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { constants } from 'node:os';
import path from 'node:path';

const NODE_MAJOR = 24;
const home = path.join(import.meta.dirname, '../.tools/node');
const fetchedNode = path.join(home, 'bin/node');

/** @param {string} command @param {string[]} args */
const succeeds = (command, args) =>
  spawnSync(command, args, { cwd: path.dirname(home), stdio: 'inherit' }).status === 0;

/** @param {string} node */
const isNewEnough = (node) =>
  existsSync(node) && parseInt(String(spawnSync(node, ['-p', 'process.versions.node']).stdout)) >= NODE_MAJOR;

const fromCondaForge = () =>
  succeeds('micromamba', [
    'create',
    '-qy',
    '-p',
    home,
    '--override-channels',
    '-c',
    'conda-forge',
    `nodejs=${NODE_MAJOR}`,
  ]);

function fromNpm() {
  mkdirSync(path.dirname(fetchedNode), { recursive: true });
  const manifest = { private: true, dependencies: { node: `${NODE_MAJOR}` }, allowScripts: { node: true } };
  writeFileSync(path.join(home, 'package.json'), JSON.stringify(manifest));
  symlinkSync('../node_modules/node/bin/node', fetchedNode);
  return succeeds('npm', ['install', '--prefix', home, '--no-audit', '--no-fund', '--loglevel=error']);
}

function findNode() {
  if (parseInt(process.versions.node) >= NODE_MAJOR) return process.execPath;
  if (isNewEnough(fetchedNode)) return fetchedNode;
  console.log(`… Fetching Node ${NODE_MAJOR} into .tools/node`);
  mkdirSync(path.dirname(home), { recursive: true });
  for (const install of [fromCondaForge, fromNpm]) {
    rmSync(home, { recursive: true, force: true });
    if (install() && isNewEnough(fetchedNode)) return fetchedNode;
  }
  console.error(`Node ${NODE_MAJOR} could not be fetched. Install it from https://nodejs.org and try again.`);
  process.exit(1);
}

const [script, ...args] = process.argv.slice(2);
const child = spawn(findNode(), [path.join(import.meta.dirname, `${script}.ts`), ...args], { stdio: 'inherit' });
for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
  process.on(signal, () => child.kill(signal));
}
child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
