const byOwner = {
  'android.permission': [
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'WRITE_EXTERNAL_STORAGE',
    'ACCESS_WIFI_STATE',
    'RECEIVE_BOOT_COMPLETED',
    'READ_APP_BADGE',
  ],
  // From expo-application's install referrer.
  'com.google.android.finsky.permission': ['BIND_GET_INSTALL_REFERRER_SERVICE'],
  // From expo-notifications' ShortcutBadger, which writes a number on the icon.
  'com.anddoes.launcher.permission': ['UPDATE_COUNT'],
  'com.htc.launcher.permission': ['READ_SETTINGS', 'UPDATE_SHORTCUT'],
  'com.huawei.android.launcher.permission': ['CHANGE_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'],
  'com.majeur.launcher.permission': ['UPDATE_BADGE'],
  'com.oppo.launcher.permission': ['READ_SETTINGS', 'WRITE_SETTINGS'],
  'com.sec.android.provider.badge.permission': ['READ', 'WRITE'],
  'com.sonyericsson.home.permission': ['BROADCAST_BADGE'],
  'com.sonymobile.home.permission': ['PROVIDER_INSERT_BADGE'],
  'me.everything.badger.permission': ['BADGE_COUNT_READ', 'BADGE_COUNT_WRITE'],
};

/** What Expo's template and the libraries ask of Android, and the app never uses. */
export const unusedPermissions = Object.entries(byOwner).flatMap(([owner, names]) =>
  names.map((name) => `${owner}.${name}`),
);
