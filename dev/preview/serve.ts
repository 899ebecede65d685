import { build, createServer, preview } from 'vite';

import { createViteConfig } from './viteConfig';

/** With `--built`, serves a production build, which loads faster and does not reload on an edit. */
async function servePreview(isBuilt: boolean): Promise<void> {
  if (isBuilt) {
    await build(createViteConfig(true));
    await preview(createViteConfig(true));
  } else {
    const server = await createServer(createViteConfig(false));
    await server.listen();
  }
}

void servePreview(process.argv.includes('--built'));
