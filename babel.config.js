const path = require('node:path');

// These files load an import when they first use it, so a launch evaluates only the first screen
// and the native libraries that it needs. Metro's inlineRequires would leave default imports, and
// so every screen, eager. Applying this to all of src/ would add 0.6 MB of bytecode.
const LAZY_FILE_PATTERNS = [
  /^src\/navigation\//,
  /^src\/screens\/.+\/screens\.ts$/,
  /^src\/services\/native\//,
  /^src\/components\/overlays\/Sheet\.tsx$/,
];

function isLazyFile(filename = '') {
  const relativePath = path.relative(__dirname, filename).replaceAll(path.sep, '/');
  return LAZY_FILE_PATTERNS.some((pattern) => pattern.test(relativePath));
}

const LAZY_IMPORTS = {
  test: isLazyFile,
  presets: [
    ['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }],
  ],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // In a test, the time to load a module would count towards the test's timeout.
  overrides: api.env('test') ? [] : [LAZY_IMPORTS],
});
