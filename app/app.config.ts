import type { ConfigContext, ExpoConfig } from 'expo/config';

import { buildSettingsOf, stopAt } from './plugins/build-settings.mts';
import texts from './plugins/permission-texts.json' with { type: 'json' };
import { unusedPermissions } from './plugins/unused-permissions.ts';
import { withCheckedSettings, withPrivateAndroidData, withPrivateIosData } from './plugins/with-safeguards.ts';
import { palettes } from './src/ui/tokens.ts';

const { light, dark } = palettes;

const usageDescriptions = (words: typeof texts.en) => ({
  NSPhotoLibraryUsageDescription: words.photos,
  NSPhotoLibraryAddUsageDescription: words.savePhoto, // "Save Image" in the share sheet
  NSCalendarsUsageDescription: words.calendar, // before iOS 17
  NSCalendarsWriteOnlyAccessUsageDescription: words.calendar,
  NSFaceIDUsageDescription: words.faceId,
});

const accent = { light: light.accent, dark: dark.accent };

export default function configure({ config }: ConfigContext): ExpoConfig {
  const { faults, androidFaults, ...settings } = buildSettingsOf(process.env);
  // EAS registers the identifier with Apple before it writes the native projects, so it must stop here.
  if (process.env.TTC_APP_BUILD === 'release') stopAt(faults);
  // Without any identifier, prebuild would stop with advice of its own before it names the settings.
  const { appId = 'app.unset', googleServicesFile, isRelease, linkHost, name, projectId } = settings;
  const invitePath = `${config.experiments?.baseUrl}/sign-up`;
  const app: ExpoConfig = {
    ...(config as ExpoConfig),
    ...(name && { name }),
    extra: projectId ? { eas: { projectId } } : {},
    locales: Object.fromEntries(
      Object.entries(texts).map(([language, words]) => [language, { ios: usageDescriptions(words) }]),
    ),
    ios: {
      bundleIdentifier: appId,
      appStoreUrl: settings.appStoreUrl,
      supportsTablet: true,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
      infoPlist: {
        ...usageDescriptions(texts.en),
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
        RCTAsyncStorageExcludeFromBackup: true,
      },
    },
    android: {
      package: appId,
      googleServicesFile,
      allowBackup: false,
      blockedPermissions: unusedPermissions,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: light.accent,
      },
      intentFilters: linkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: linkHost, path: invitePath }],
            },
          ]
        : [],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      'expo-image',
      'expo-localization',
      'expo-video',
      ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
      ['expo-calendar', { writeOnlyAccess: true, remindersPermission: false }],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: light.accent, mode: isRelease ? 'production' : 'development' },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 128,
          backgroundColor: light.ground,
          dark: { image: './assets/splash.png', backgroundColor: dark.ground },
        },
      ],
      [
        '@react-native-community/datetimepicker',
        { android: { datePicker: { colorAccent: accent }, timePicker: { numbersSelectorColor: accent } } },
      ],
    ],
  };
  return withCheckedSettings(withPrivateIosData(withPrivateAndroidData(app)), { ios: faults, android: androidFaults });
}
