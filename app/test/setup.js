if (!process.env.TEST_SERVER_URL)
  throw new Error('Run these tests with `npm run test:app`, which starts their server.');
process.env.EXPO_PUBLIC_SERVER_URL = process.env.TEST_SERVER_URL;
Object.assign(globalThis, globalThis.nodeNetwork);

// Only native modules are replaced: by their package's own stand-in where it has one, or by ours in platform/testing.
const { AppState, Linking, NativeModules } = require('react-native');
const { keychain, system } = require('./support/device');

require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

NativeModules.RNKeychainManager = require('@/platform/testing/keychain-module').keychainModuleOf(keychain);
for (const picker of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[picker] = { open: jest.fn(), dismiss: jest.fn() };
AppState.addEventListener = Linking.addEventListener = system.listen;
Object.defineProperty(AppState, 'currentState', { get: () => system.state.currentState });
jest.mock('@react-native-community/netinfo', () => require('./support/device').system.netInfo);
jest.mock('expo-screen-capture', () => require('./support/device').system.screenCapture);

// The package's browser half does real AES-GCM.
jest.mock('../../node_modules/expo-crypto/build/aes/ExpoCryptoAES', () =>
  require('../../node_modules/expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('../../node_modules/expo-crypto/build/ExpoCrypto', () =>
  require('../../node_modules/expo-crypto/build/ExpoCrypto.web'),
);

jest.mock('expo-notifications', () => require('@/platform/testing/notifications'));
jest.mock('expo-image-picker', () => require('@/platform/testing/media-modules').picker);
jest.mock('react-native-view-shot', () => require('@/platform/testing/media-modules').viewShot);
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: require('@/platform/testing/media-modules').manipulator,
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('ExpoImage', props), {
    clearMemoryCache: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
  }),
}));

// A build embeds app.json for this module to read.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: require('../app.json').expo } };
});

// The file system's stand-in keeps files in memory and sends none.
require('expo-file-system').File.prototype.upload = async function (url, { httpMethod, headers }) {
  const response = await fetch(url, { method: httpMethod, headers, body: await this.bytes() });
  return { status: response.status, body: await response.text() };
};

// Transpiling arktype on first use can outlast a request's time-out.
beforeAll(() => void require('@/core/api/validate'));
