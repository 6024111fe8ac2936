import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSettingsOf } from '../../app/plugins/build-settings.mts';

const withServer = (address, more) =>
  buildSettingsOf({ EXPO_PUBLIC_SERVER_URL: address, TTC_APP_ID: 'com.example.team', ...more });

test('a phone build takes an origin, and plain http only for development', () => {
  for (const address of ['https://team.example', 'https://Team.Example/', 'https://team.example:8443']) {
    assert.deepEqual(withServer(address).faults, [], address);
  }
  for (const address of [
    undefined,
    'team.example',
    'http://team.example',
    'https://team.example/app/',
    'https://a:b@c',
  ]) {
    assert.match(withServer(address).faults.join(), /^EXPO_PUBLIC_SERVER_URL/, address);
  }
  const local = withServer('http://localhost:8080', { TTC_APP_BUILD: 'development' });
  assert.deepEqual([local.faults, local.linkHost], [[], undefined]);
});

test('identifiers that a store or Expo would refuse are named', () => {
  assert.match(withServer('https://team.example', { TTC_APP_ID: 'com.my-team.app' }).faults.join(), /^TTC_APP_ID/);
  assert.match(withServer('https://team.example', { TTC_EXPO_PROJECT_ID: 'app' }).faults.join(), /^TTC_EXPO_PROJECT/);
});
