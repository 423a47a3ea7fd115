const DOWNLOAD_STARTS_WITHIN_MS = 30_000;

/** The browser saves the file among its downloads. */
export async function handOver(bytes, { fileName, mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}
