const UNBUILT_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  '@noble',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  transform: { '\\.[jt]sx?$': ['<rootDir>/jest-transform.js', { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES.join('|')})`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // With an empty cache, the first test compiles the whole app while the other stages of `npm test` are running.
  testTimeout: 300_000,
};
