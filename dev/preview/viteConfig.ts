import type { InlineConfig, Plugin } from 'vite';

import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';

import { getLocalUrl, getPorts, HOST, portOffset } from '../ports';
import { createDeviceRoutesPlugin } from './deviceRoutes';

/** React Native libraries ship their own `.web` files; this repository has none. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const WORKLET_SOURCE = /react-native-(reanimated|worklets|gesture-handler)|['"]worklet['"]/;

/** Metro's Babel configuration does this on the phone; without it nothing animates. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.tsx?$/, exclude: /node_modules/ }, code: WORKLET_SOURCE },
      async handler(code, id) {
        const result = await transformAsync(code, {
          babelrc: false,
          configFile: false,
          filename: id,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export function createViteConfig(isProduction: boolean): InlineConfig {
  return {
    configFile: false,
    logLevel: 'warn',
    root: 'dev/preview',
    cacheDir: path.resolve(`node_modules/.vite/preview-${portOffset}`),
    plugins: [createWorkletsPlugin(), react(), createDeviceRoutesPlugin()],
    define: { __DEV__: JSON.stringify(!isProduction), global: 'globalThis' },
    resolve: {
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^@\//, replacement: `${path.resolve('src')}/` },
      ],
      extensions,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    build: {
      chunkSizeWarningLimit: 6000,
      emptyOutDir: true,
      outDir: path.resolve(`build/preview-${portOffset}`),
      reportCompressedSize: false,
    },
    server: {
      host: HOST,
      port: getPorts().preview,
      strictPort: true,
      proxy: {
        '/api': { target: getLocalUrl(getPorts().api), rewrite: (url) => url.replace('/api', '') },
      },
    },
    preview: { port: getPorts().preview },
  };
}
