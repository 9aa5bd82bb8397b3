const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Components, hooks, device adapters and the whole App, under one platform's preset. */
function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTests.ts'],
    moduleNameMapper: {
      // The preset resolves axios's XMLHttpRequest build, which cannot reach the test backend.
      '^axios$': require.resolve('axios'),
      // Metro uses this module's source. Its CommonJS build has no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '\\.css$': '<rootDir>/test/support/emptyModule.js',
      ...moduleNameMapper,
    },
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/(services|test/browser|test/conformance|test/release)/',
  ],
  moduleNameMapper,
};

const browserProject = {
  displayName: 'browser',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
  globalSetup: '<rootDir>/test/support/exportPreview.ts',
  moduleNameMapper,
};

module.exports = {
  projects: [nodeProject, createAppProject('ios'), createAppProject('android'), browserProject],
  testTimeout: 120_000,
  // A worker keeps part of every App that it has loaded.
  workerIdleMemoryLimit: '1GB',
};
