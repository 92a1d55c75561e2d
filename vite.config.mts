import { resolve } from 'node:path';

import { defineConfig } from 'vite';

import { serveBasemap, transformWorklets } from './dev/preview/vitePlugins';
import { apiUrl, dataDirectory, HOST, ports, stateDirectory } from './dev/scripts/devEnvironment';

// Libraries ship their browser builds as `.web.*` files. src/ has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const rolldownOptions = {
  // React Native libraries publish JSX in .js files.
  moduleTypes: { '.js': 'jsx' as const },
  // An optional import of the icon library, which the browser never reaches.
  external: ['expo-font'],
};

const serverOptions = { host: HOST, port: ports.preview, strictPort: true };

export default defineConfig(({ command }) => ({
  root: 'dev/preview',
  cacheDir: resolve(stateDirectory, 'vite'),
  clearScreen: false,
  logLevel: 'warn',
  define: {
    __DEV__: command === 'serve',
    global: 'globalThis',
    'process.env': {},
    'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  plugins: [transformWorklets(), serveBasemap(resolve(dataDirectory, 'geodata'))],
  optimizeDeps: {
    rolldownOptions: {
      ...rolldownOptions,
      resolve: { extensions: EXTENSIONS },
      plugins: [transformWorklets()],
    },
  },
  server: serverOptions,
  preview: serverOptions,
  // Only browser tests use the build, where readable stack traces matter more than size.
  build: {
    outDir: resolve(stateDirectory, 'preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      ...rolldownOptions,
      checks: { pluginTimings: false, moduleLevelDirective: false },
    },
  },
}));
