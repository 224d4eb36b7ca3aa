// Packages that publish untranspiled source or ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/content'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeModules.ts'],
    testMatch: ['**/*.test.tsx'],
  };
}

module.exports = {
  // The first test of a cold run transforms the whole app.
  testTimeout: 300_000,
  // Each suite on the real routes retains its module graph, so workers are restarted as they grow.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.(m?js|ts)$': 'babel-jest' },
      testMatch: ['**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
