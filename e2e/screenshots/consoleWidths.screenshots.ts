import { ADMIN_PAGES, test } from '../support/consolePages';
import { captureConsoleWidths } from './consoleCapture';

test('every console page at three widths', async ({ openAdminPage }) => {
  for (const [name, path] of Object.entries(ADMIN_PAGES)) {
    await captureConsoleWidths(await openAdminPage(path), name);
  }
});
