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
  // The platform presets leave out the options that tell Babel which platform it builds for.
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES.join('|')})`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
