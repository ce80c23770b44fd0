// Compiles with esbuild, which is many times faster than Babel, except where only Babel can.
const babelJest = require('babel-jest');
const esbuild = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');

const FLOW_PACKAGE_PATTERN = /node_modules[\\/]@?react-native[\\/]/;
const APP_COMPONENT_PATTERN = /mobile[\\/]src[\\/](?!.*__tests__).*(\.tsx|use-[\w-]+\.ts)$/;
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx', '.js': 'jsx', '.jsx': 'jsx', '.mjs': 'js', '.jsonc': 'json' };
const TRANSFORMER_VERSION = readFileSync(module.filename, 'utf8') + esbuild.version;

/** Babel strips Flow types, and hoists `jest.mock` calls above imports. */
function needsBabel(source, path) {
  return FLOW_PACKAGE_PATTERN.test(path) || source.includes('jest.mock(');
}

exports.createTransformer = ({ platform = 'ios', usesReactCompiler = false } = {}) => {
  const babel = babelJest.createTransformer({
    caller: {
      name: 'metro',
      bundler: 'jest',
      engine: 'hermes',
      platform,
      supportsReactCompiler: usesReactCompiler,
    },
  });
  return {
    getCacheKey: (source, path, { instrument }) =>
      createHash('sha1')
        .update([TRANSFORMER_VERSION, platform, instrument, path, source].join())
        .digest('hex'),
    process(source, path, options) {
      const isCompiled = usesReactCompiler && APP_COMPONENT_PATTERN.test(path);
      if (isCompiled || needsBabel(source, path))
        return babel.process(source, path, { ...options, instrument: false });
      return esbuild.transformSync(source, {
        loader: LOADERS[extname(path)],
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        ...(!path.includes('node_modules') && { sourcefile: path, sourcemap: true }),
      });
    },
  };
};
