const TEST_FILES = '**/*.test.ts?(x)';
/** These layers do not depend on the platform, so they run once, without React Native. */
const LOGIC_DIRECTORIES = ['db', 'domain', 'lib'].map((name) => `<rootDir>/src/${name}/`);

/** Jest runs CommonJS. This is the same parser, without the Buffer polyfill that Hermes needs. */
const CSV_PARSER_MAPPING = { '^csv-parse/browser/esm/sync$': require.resolve('csv-parse/sync') };

module.exports = {
  // The first render transforms React Native's modules when the cache is cold.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      roots: LOGIC_DIRECTORIES,
      testMatch: [TEST_FILES],
      moduleNameMapper: { ...CSV_PARSER_MAPPING, '^@/(.*)$': '<rootDir>/src/$1' },
      // Looking up a global is slow in Jest's sandbox.
      sandboxInjectedGlobals: [
        'Array',
        'BigInt',
        'JSON',
        'Map',
        'Math',
        'Number',
        'Object',
        'Promise',
        'Set',
        'String',
        'Symbol',
      ],
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/src'],
      moduleNameMapper: CSV_PARSER_MAPPING,
      testMatch: [TEST_FILES],
      testPathIgnorePatterns: LOGIC_DIRECTORIES,
      setupFilesAfterEnv: ['<rootDir>/dev/testing/nativeSetup.ts'],
    })),
  ],
};
