import type { Documents } from '@/platform/services';

import { lastDeviceEvent } from '../deviceSettings';

export const documents: Documents = {
  async readFont(fontFamily) {
    const response = await fetch(
      new URL(`../../../src/assets/fonts/${fontFamily}.ttf`, import.meta.url),
    );
    return new Uint8Array(await response.arrayBuffer());
  },
  async sharePdf(fileName, bytes) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: 'application/pdf' }));
    link.click();
    lastDeviceEvent.setValue(`Shared ${fileName}`);
  },
  // A download leaves no copy in the app's storage.
  removeSharedPdf: () => Promise.resolve(),
};
