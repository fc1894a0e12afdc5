const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@notifee',
  '@maplibre',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
  'uuid',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/__tests__/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Metro takes this entry's source; in its CommonJS build Babel cannot find the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      // Jest 29 misreads the wildcards in this package's exports.
      '^chrono-node/en$': require.resolve('chrono-node/en'),
    },
    modulePaths: ['<rootDir>/node_modules'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};
