import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layerFaults } from './server-layers.ts';

const feature = (name) => `internal/feature/${name}`;

test('a package may import its own layer, lower ones and its own queries', () => {
  const imports = [feature('auth'), feature('points'), feature('course/store'), 'internal/platform/db'];
  assert.deepEqual(layerFaults(feature('course'), imports), []);
});

test("imports upwards, another package's queries and unplaced packages are faults", () => {
  assert.match(layerFaults(feature('points'), [feature('course')])[0], /stands above/);
  assert.match(layerFaults('internal/platform/db', [feature('member')])[0], /stands above/);
  assert.match(layerFaults(feature('home'), ['internal/app'])[0], /stands above/);
  assert.match(layerFaults(feature('course'), [feature('points/store')])[0], /queries of another/);
  assert.match(layerFaults(feature('courses'), [])[0], /has no layer/);
});
