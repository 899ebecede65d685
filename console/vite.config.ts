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
  build: {
    // The Content-Security-Policy allows no data: URL.
    assetsInlineLimit: 0,
    // The largest chunk is the PDF builder, which loads on first use.
    chunkSizeWarningLimit: 1300,
    // The domain's 'worklet' directives are for the phone, and can be dropped here.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
  server: {
    host: '127.0.0.1',
    port: 5174 + portOffset,
    strictPort: true,
    proxy: { '^/(?!console/)': { target: `http://127.0.0.1:${8000 + portOffset}`, ws: true } },
  },
});
