import { Platform } from 'react-native';

import { systemOf } from '@/platform/testing/system-modules';

/** The state behind the stand-ins for native modules. */
export const system = systemOf(Platform.OS);

export const keychain = {
  os: Platform.OS,
  hasScreenLock: true,
  owner: 'confirms',
  prompts: 0,
  confirmedAt: 0,
  entries: new Map(),
};
