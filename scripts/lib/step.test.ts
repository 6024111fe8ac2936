import assert from 'node:assert/strict';
import { mkdirSync, mkdtempDisposableSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fingerprint, unlessCurrent } from './step.ts';

test('a fingerprint follows names and contents, and not times or excluded files', () => {
  using folder = mkdtempDisposableSync(path.join(tmpdir(), 'ttc-'));
  const file = (name) => path.join(folder.path, 'src/(tabs)', name);
  const current = () => fingerprint({ files: ['src/**'], except: ['**/*.test.*'] }, folder.path);
  mkdirSync(file(''), { recursive: true });
  writeFileSync(file('[id].ts'), 'one');
  const first = current();

  utimesSync(file('[id].ts'), 0, 0);
  writeFileSync(file('a.test.ts'), 'test');
  assert.equal(current(), first);

  writeFileSync(file('[id].ts'), 'two');
  const second = current();
  renameSync(file('[id].ts'), file('b.ts'));
  assert.equal(new Set([first, second, current()]).size, 3);
});

test('a step runs again after a change, a failure or the loss of its output', async () => {
  using folder = mkdtempDisposableSync(path.join(tmpdir(), 'ttc-'));
  const output = path.join(folder.path, 'out');
  const target = (settings) => ({ title: 'Making', inputs: { files: [], settings }, output });
  async function runs(settings) {
    let ran = false;
    await unlessCurrent(target(settings), async () => {
      ran = true;
      writeFileSync(output, '');
    });
    return ran;
  }

  assert.deepEqual([await runs(1), await runs(1), await runs(2)], [true, false, true]);
  await assert.rejects(unlessCurrent(target(3), () => Promise.reject(new Error('half done'))));
  assert.equal(await runs(2), true);
  rmSync(output);
  assert.equal(await runs(2), true);
});
