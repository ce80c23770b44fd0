// Compiles with esbuild, which is many times faster than Babel. Babel runs only the steps that esbuild lacks.
const babel = require('@babel/core');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { extname, join } = require('node:path');

const FLOW_PACKAGE_PATTERN = /node_modules[\\/]@?react-native[\\/]/;
const APP_COMPONENT_PATTERN = /mobile[\\/]src[\\/](?!.*__tests__).*(\.tsx|use-[\w-]+\.ts)$/;
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx', '.js': 'jsx', '.jsx': 'jsx', '.mjs': 'js', '.jsonc': 'json' };
const TRANSFORMER_VERSION = readFileSync(module.filename, 'utf8') + esbuild.version;

// The React Compiler constructs thousands of errors that it never throws, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

function stripFlowTypes(source, path) {
  return babel.transformSync(source, {
    filename: path,
    configFile: false,
    comments: false,
    plugins: [
      require('babel-plugin-syntax-hermes-parser'),
      require('@babel/plugin-transform-flow-strip-types'),
      require('babel-plugin-transform-flow-enums'),
    ],
  }).code;
}

function runReactCompiler(source, path) {
  return babel.transformSync(source, {
    filename: path,
    configFile: false,
    sourceMaps: 'inline',
    parserOpts: { plugins: path.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: [require('babel-plugin-react-compiler')],
  }).code;
}

function getHash(parts) {
  return createHash('sha1')
    .update([TRANSFORMER_VERSION, ...parts].join())
    .digest('hex');
}

function readOrCreateJson(path, createValue) {
  if (existsSync(path)) return JSON.parse(readFileSync(path, 'utf8'));
  const value = createValue();
  // Another worker must not read a partial file.
  writeFileSync(`${path}.${process.pid}`, JSON.stringify(value));
  renameSync(`${path}.${process.pid}`, path);
  return value;
}

exports.createTransformer = ({ platform = 'ios', usesReactCompiler = false } = {}) => {
  const babelTransformer = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });

  function preprocessSource(source, path) {
    if (FLOW_PACKAGE_PATTERN.test(path) && !source.includes('@noflow')) return stripFlowTypes(source, path);
    if (usesReactCompiler && APP_COMPONENT_PATTERN.test(path)) return runReactCompiler(source, path);
    return source;
  }

  function compileSource(source, path) {
    return esbuild.transformSync(preprocessSource(source, path), {
      loader: LOADERS[extname(path)],
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      ...(!path.includes('node_modules') && { sourcefile: path, sourcemap: true }),
    });
  }

  return {
    getCacheKey: (source, path, { instrument }) => getHash([platform, instrument, path, source]),
    process(source, path, options) {
      // Only babel-jest hoists `jest.mock` calls above imports.
      if (source.includes('jest.mock('))
        return babelTransformer.process(source, path, { ...options, instrument: false });
      if (!path.includes('node_modules') || source.includes('EXPO_OS')) return compileSource(source, path);
      // Jest has one cache for each project, but these libraries compile alike for all three.
      const cachePath = join(options.config.cacheDirectory, `library-${getHash([path, source])}`);
      return readOrCreateJson(cachePath, () => compileSource(source, path));
    },
  };
};
