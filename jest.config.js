module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  // The first render transforms React Native's modules when the cache is cold.
  testTimeout: 120_000,
  testMatch: ['**/*.test.ts?(x)'],
};
