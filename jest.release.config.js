module.exports = {
  ...require('./jest.conformance.config'),
  testMatch: ['<rootDir>/test/release/**/*.test.ts'],
};
