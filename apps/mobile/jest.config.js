const { availableParallelism } = require('node:os');

// Expo's own fetch needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Name prefixes of the packages that ship ES modules or JSX.
const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'ky/',
  'dinero.js',
  'd3-',
  'internmap',
  'msw',
  '@msw',
  '@open-draft',
  'rettime',
  'until-async',
  'cookie',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // The acceptance checks run on both platforms, and the other tests on one.
    testMatch: [platform === 'ios' ? '<rootDir>/test/**/*.test.ts?(x)' : '<rootDir>/test/acceptance/*.test.tsx'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-native-mocks.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/start-backend.js',
  globalTeardown: '<rootDir>/test/support/stop-backend.js',
  testTimeout: 90_000,
  // On two cores, Jest's default is a single process.
  maxWorkers: Math.max(availableParallelism() - 1, 2),
  // The app's last requests and their retry delays outlive a test file by more than the default of 500 ms.
  workerGracefulExitTimeout: 20_000,
  projects: [createProject('ios'), createProject('android')],
};
