/** The browser reads the URL after `click()` returns, so it is revoked later. */
const REVOKE_DELAY_MS = 60_000;

/** Hands `url` to the browser's downloads. Without `fileName`, the response names the file. */
export function saveUrl(url: string, fileName = ''): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** Hands `file` to the browser's downloads, under `file.name`. */
export function saveFile(file: File): void {
  const url = URL.createObjectURL(file);
  saveUrl(url, file.name);
  setTimeout(() => {
    URL.revokeObjectURL(url);
  }, REVOKE_DELAY_MS);
}
