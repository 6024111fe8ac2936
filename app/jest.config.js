const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@?ark',
  'jotai',
  '@lingui',
  '@messageformat',
  '@formatjs',
  'nativewind',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  'marked',
  'uqr',
  'uuid',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = Object.values(preset.transform).find((transformer) => String(transformer).includes('babel-jest'));
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')}))`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/no-styles.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^react-native-reanimated/mock$': 'react-native-reanimated',
    },
  };
}

// The cache's timers run for weeks, so Jest must not wait for them.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2, forceExit: true };
