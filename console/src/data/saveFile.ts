/** The browser reads the URL after `click()` returns, so it is revoked later. */
const REVOKE_DELAY_MS = 60_000;

/** Hands `file` to the browser's downloads, under `file.name`. */
export function saveFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => {
    URL.revokeObjectURL(link.href);
  }, REVOKE_DELAY_MS);
}
