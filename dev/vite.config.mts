import { defineConfig } from 'vite';

/** The `.web.*` files belong to third-party packages. src/ has none. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const define = { __DEV__: 'true', global: 'globalThis' };

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  define,
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, transform: { define } },
  },
  server: { host: '127.0.0.1' },
});
