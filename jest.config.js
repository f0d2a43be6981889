// Workers inherit the zone. It has daylight saving and differs from UTC, which exposes date bugs.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  'gifted-charts-core',
  'react-error-boundary',
  'p-timeout',
  'p-retry',
  'is-network-error',
];

const sharedConfig = {
  roots: ['<rootDir>/test', '<rootDir>/src'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
    '\\.(webp|mp3|mp4|ttf)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

function createPhoneProject(platform) {
  const [transformer, options] = sharedConfig.transform['\\.[jt]sx?$'];
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { ...sharedConfig.transform, '\\.[jt]sx?$': [transformer, { ...options, caller }] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/component/support/setup.ts'],
    testMatch: ['<rootDir>/test/component/**/*.test.{ts,tsx}'],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      // Global lookups are slow inside Jest's sandbox, and the property tests make millions.
      sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object', 'Promise', 'Symbol'],
      testMatch: ['<rootDir>/test/{unit,games}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { ...sharedConfig, displayName: 'emulator', testMatch: ['<rootDir>/test/emulator/**/*.test.ts'] },
    { ...sharedConfig, displayName: 'release', testMatch: ['<rootDir>/test/release/**/*.test.ts'] },
  ],
};
