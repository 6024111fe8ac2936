if (!process.env.TEST_SERVER_URL)
  throw new Error('Run these tests with `npm run test:app`, which starts their server.');
process.env.EXPO_PUBLIC_SERVER_URL = process.env.TEST_SERVER_URL;
Object.assign(globalThis, globalThis.nodeNetwork);

// Only native modules are replaced.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) => {
      entries.set(service, { service, username, password });
      return { service };
    },
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearMemoryCache: async () => true, clearDiskCache: async () => true }),
}));

// Transpiling arktype on first use can outlast a request's time-out.
beforeAll(() => void require('@/core/api/validate'));
