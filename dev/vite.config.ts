import { join } from 'node:path';
import type { UserConfig } from 'vite';

// Libraries ship their browser code as `.web.js` files. The project has none.
const EXTENSIONS = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default {
  root: __dirname,
  cacheDir: join(__dirname, '../build/vite'),
  appType: 'mpa',
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
    },
  },
  worker: { format: 'es' },
  server: { host: '127.0.0.1', strictPort: true },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page => join(__dirname, page)),
      moduleTypes: MODULE_TYPES,
    },
  },
} satisfies UserConfig;
