import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens the mobile key's pages. Resolves to the link that came back, or null when the browser just closed. */
export async function openKeyPages(startUrl, returnTo) {
  const result = await openAuthSessionAsync(startUrl, returnTo, { preferEphemeralSession: true });
  return result.type === 'success' ? result.url : null;
}
