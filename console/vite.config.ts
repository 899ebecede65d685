import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const portOffset = Number(process.env.RANGESEAL_PORT_OFFSET ?? 0);

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('../src', import.meta.url)),
      '~': fileURLToPath(new URL('src', import.meta.url)),
    },
  },
  // Flask replaces the placeholder on each response; see server/rangeseal/console/routes.py.
  html: { cspNonce: 'CSP_NONCE_PLACEHOLDER' },
  // The Content-Security-Policy allows no data: URL.
  build: { assetsInlineLimit: 0 },
  server: {
    host: '127.0.0.1',
    port: 5174 + portOffset,
    strictPort: true,
    proxy: { '^/(?!console/)': { target: `http://127.0.0.1:${8000 + portOffset}`, ws: true } },
  },
});
