/** The page itself goes to the mobile key and is loaded again with the link. It resolves only after Back. */
export function openKeyPages(startUrl) {
  location.assign(startUrl);
  return new Promise((resolve) => addEventListener('pageshow', () => resolve(null), { once: true }));
}
