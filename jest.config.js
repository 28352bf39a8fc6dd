const preset = require('jest-expo/jest-preset');

const esmPackages = [
  '@shopify/flash-list',
  'fast-check',
  'ics',
  'lucide-react-native',
  'nanoid',
  'pure-rand',
  'react-error-boundary',
].join('|');

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // Reading a global in Jest's sandbox is slow, and React and Drizzle read these in hot paths.
  sandboxInjectedGlobals: ['Array', 'Object', 'Symbol'],
  setupFiles: ['<rootDir>/test/setup/nativeLibraries.js', '<rootDir>/test/setup/hermes.js'],
  testTimeout: 120_000,
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(.pnpm|', `(.pnpm|${esmPackages}|`),
  ),
};
