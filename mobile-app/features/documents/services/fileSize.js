const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** `312 kB` or `2.4 MB`, counted as the 10 MB limit is. */
export function formatFileSize(bytes, language) {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  if (kilobytes < 1000) return `${kilobytes}\u00a0kB`;
  return `${(bytes / MEGABYTE).toFixed(1).replace('.', language === 'en' ? '.' : ',')}\u00a0MB`;
}
