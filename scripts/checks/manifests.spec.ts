// Reads the native projects that `expo prebuild` writes for a release. Nothing is compiled, so no platform SDK is needed.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cpSync, existsSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import plist from '@expo/plist';
import { parseStringPromise } from 'xml2js';
import { appDir, fromRoot } from '../lib/paths.ts';
import { run } from '../lib/run.ts';

const release = {
  EXPO_PUBLIC_SERVER_URL: 'https://team.example/',
  TTC_APP_ID: 'com.example.team',
  TTC_APP_NAME: 'Acme',
  TTC_APP_BUILD: '',
  TTC_EXPO_PROJECT_ID: randomUUID(),
  TTC_GOOGLE_SERVICES: '../google-services.json',
};

const scratch = mkdtempSync(path.join(tmpdir(), 'ttc-prebuild-'));
symlinkSync(fromRoot('node_modules'), path.join(scratch, 'node_modules'));
writeFileSync(path.join(scratch, 'google-services.json'), '{}');
after(() => rmSync(scratch, { recursive: true }));

async function prebuild(settings) {
  const copy = mkdtempSync(path.join(scratch, 'app-'));
  for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets', 'plugins', 'src/ui/tokens.ts']) {
    cpSync(path.join(appDir, name), path.join(copy, name), { recursive: true });
  }
  const template = fromRoot('node_modules/expo/template.tgz');
  await run('expo', ['prebuild', '--no-install', '--template', template], {
    cwd: copy,
    env: { ...release, ...settings, CI: '1' },
  });
  return copy;
}

let project, manifest, application, info;
const read = (file) => readFileSync(path.resolve(project, file), 'utf8');
const readXml = (file) => parseStringPromise(read(file));
const readPlist = (file) => JSON.parse(JSON.stringify(plist.default.parse(read(file))));
const nameOf = (element) => element.$['android:name'];

before(async () => {
  project = await prebuild({});
  ({ manifest } = await readXml('android/app/src/main/AndroidManifest.xml'));
  [application] = manifest.application;
  info = readPlist('ios/Acme/Info.plist');
});

test('Android asks only for what the app uses, the libraries’ own manifests included', async () => {
  const libraries = globSync(fromRoot('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml'));
  assert.ok(libraries.some((file) => file.includes('expo-notifications')));
  const manifests = [manifest, ...(await Promise.all(libraries.map(readXml))).map((library) => library.manifest)];
  const named = manifests.flatMap((each) => each['uses-permission'] ?? []);
  const blocked = named.filter((permission) => permission.$['tools:node'] === 'remove').map(nameOf);
  const asked = new Set(named.map(nameOf).filter((name) => !blocked.includes(name)));
  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'DETECT_SCREEN_CAPTURE', // expo-screen-capture, which hides a locked app's screen, needs it to start
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('iOS explains only what the app uses, in five languages', () => {
  const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), [
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of keys) {
    const texts = ['en', 'fr', 'de', 'it', 'ar'].map(
      (language) => read(`ios/Acme/Supporting/${language}.lproj/InfoPlist.strings`).match(`"${key}" = "(.+)";`)[1],
    );
    assert.equal(new Set(texts).size, 5, key);
    assert.equal(info[key], texts[0]);
  }
  assert.equal(info.UIBackgroundModes, undefined);
});

test('a release allows no cleartext traffic', () => {
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
  assert.deepEqual(info.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
});

test('private data stays out of backups and of the move to a new phone', async () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  const file = application.$['android:dataExtractionRules'].replace('@', 'android/app/src/main/res/');
  const rules = (await readXml(`${file}.xml`))['data-extraction-rules'];
  for (const way of ['cloud-backup', 'device-transfer']) {
    const excluded = rules[way][0].exclude.map(({ $ }) => $.domain + $.path);
    assert.deepEqual(excluded, ['root.', 'file.', 'database.', 'sharedpref.', 'external.']);
  }
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
  assert.match(read('ios/Acme/AppDelegate.swift'), /-> Bool \{\s+if var documents[^}]+isExcludedFromBackup = true/);
});

test('invite links open the app, and pushes reach it', () => {
  assert.deepEqual(readPlist('ios/Acme/Acme.entitlements'), {
    'aps-environment': 'production',
    'com.apple.developer.associated-domains': ['applinks:team.example'],
  });
  const verified = application.activity[0]['intent-filter'].filter((filter) => filter.$?.['android:autoVerify']);
  assert.deepEqual(
    verified.flatMap((filter) => filter.data.map(({ $ }) => ({ ...$ }))),
    [{ 'android:scheme': 'https', 'android:host': 'team.example', 'android:path': '/app/sign-up' }],
  );
  assert.match(read('android/app/build.gradle'), /com\.google\.gms\.google-services/);
  assert.ok(application['meta-data'].some((entry) => entry.$['android:resource'] === '@drawable/notification_icon'));
});

test('the app has the team’s identifier, and its pictures', () => {
  assert.match(read('android/app/build.gradle'), /applicationId ['"]com\.example\.team['"]/);
  assert.match(read('ios/Acme.xcodeproj/project.pbxproj'), /PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.team"?;/);
  const res = 'android/app/src/main/res';
  assert.match(read(`${res}/mipmap-anydpi-v26/ic_launcher.xml`), /<foreground[^]+<monochrome/);
  assert.ok(existsSync(path.join(project, res, 'drawable-xxhdpi/splashscreen_logo.png')));
  assert.match(read('ios/Acme/SplashScreen.storyboard'), /image="SplashScreenLogo"/);
  const [icon] = globSync(path.join(project, 'ios/Acme/Images.xcassets/AppIcon.appiconset/*.png'));
  const header = readFileSync(icon);
  // PNG's colour type 2 has no transparency, which the App Store would refuse.
  assert.deepEqual([header.readUInt32BE(16), header[25]], [1024, 2]);
});

test('a build with missing or unsafe settings stops, and names each', async () => {
  await assert.rejects(
    prebuild({ EXPO_PUBLIC_SERVER_URL: '', TTC_APP_ID: '' }),
    /EXPO_PUBLIC_SERVER_URL must[^]+TTC_APP_ID must/,
  );
  await assert.rejects(prebuild({ EXPO_PUBLIC_SERVER_URL: 'http://team.example' }), /A release needs https/);
  await assert.rejects(prebuild({ TTC_GOOGLE_SERVICES: '' }), /TTC_GOOGLE_SERVICES must/);
  const { env } = JSON.parse(readFileSync(path.join(appDir, 'eas.json'))).build.base;
  const asEasReadsIt = run('expo', ['config'], { cwd: project, env: { ...release, ...env, TTC_APP_ID: '' } });
  await assert.rejects(asEasReadsIt, /TTC_APP_ID must/);
});
