// Jest compiles about 1,700 library files for each platform. Sucrase does that many times faster than Babel.
// The app's own code, and the library files whose syntax Sucrase does not know, go through Babel as in a build.
const { readFileSync } = require('node:fs');
const { createTransformer } = require('babel-jest');
const { getVersion, transform } = require('sucrase');

const LIBRARY = /[\\/]node_modules[\\/]/;
const NEED_BABEL = [
  // React Native's mock of Image reads its prototype, which an arrow function has only after Babel.
  /react-native[\\/]Libraries[\\/]Image[\\/]Image\./,
  // It reads a constant before the line that declares it, which works only after Babel.
  /PickerAndroid\./,
];
/** Part of the cache key, so that a change to this file or to Sucrase takes effect. */
const VERSION = readFileSync(require.resolve('./jest-transform'), 'utf8') + getVersion();

function withSucrase(source, filePath, platform) {
  const syntax = filePath.endsWith('.ts')
    ? ['typescript']
    : [filePath.endsWith('.tsx') ? 'typescript' : 'flow', 'jsx'];
  // Expo's Babel preset fills in this variable.
  return transform(source.replaceAll('process.env.EXPO_OS', JSON.stringify(platform)), {
    filePath,
    transforms: [...syntax, 'imports', 'jest'],
    jsxRuntime: 'automatic',
    production: true,
  });
}

exports.createTransformer = ({ platform }) => {
  // The platform presets leave out the options that tell Babel which platform it builds for.
  const babel = createTransformer({ caller: { name: 'metro', bundler: 'metro', platform } });
  return {
    getCacheKey: (source, path, options) => babel.getCacheKey(source + VERSION, path, options),
    process(source, path, options) {
      try {
        if (LIBRARY.test(path) && !NEED_BABEL.some((pattern) => pattern.test(path)))
          return withSucrase(source, path, platform);
      } catch (error) {
        if (!(error instanceof SyntaxError)) throw error;
      }
      return babel.process(source, path, options);
    },
  };
};
