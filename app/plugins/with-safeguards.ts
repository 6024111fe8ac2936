import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} from 'expo/config-plugins';

import { stopAt } from './build-settings.mts';

/** Stops a native build whose settings are wrong. Bundling and the browser build need none of them. */
export const withCheckedSettings: ConfigPlugin<Record<'ios' | 'android', string[]>> = (config, faults) => {
  for (const platform of ['ios', 'android'] as const) {
    config = withDangerousMod(config, [
      platform,
      (project) => {
        stopAt(faults[platform]);
        return project;
      },
    ]);
  }
  return config;
};

const everything = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

/** From Android 12, allowBackup="false" no longer stops the copy to a new phone. These rules do. */
export const withPrivateAndroidData: ConfigPlugin = (config) => {
  config = withDangerousMod(config, [
    'android',
    (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      const rules = `<cloud-backup>${everything}</cloud-backup><device-transfer>${everything}</device-transfer>`;
      mkdirSync(folder, { recursive: true });
      writeFileSync(path.join(folder, 'no_backup.xml'), `<data-extraction-rules>${rules}</data-extraction-rules>\n`);
      return project;
    },
  ]);
  return withAndroidManifest(config, (project) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults).$, {
      'android:dataExtractionRules': '@xml/no_backup',
      // The template's debug manifests replace this, to reach Metro.
      'android:usesCleartextTraffic': 'false',
    });
    return project;
  });
};

const excludeDocuments = `
    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/** iOS backs up Documents, where drafts keep their photos. It skips Caches, and AsyncStorage excludes itself. */
export const withPrivateIosData: ConfigPlugin = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (contents.includes(excludeDocuments)) return project;
    const launch = /didFinishLaunchingWithOptions[^{]*\{/;
    if (!launch.test(contents)) throw new Error('AppDelegate.swift has changed: update plugins/with-safeguards.ts.');
    project.modResults.contents = contents.replace(launch, (opening) => opening + excludeDocuments);
    return project;
  });
