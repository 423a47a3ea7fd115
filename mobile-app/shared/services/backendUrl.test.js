const { isBackendUrlUsable } = jest.requireActual('./backendUrl');

test.each([
  ['https://refunds.example.org', false, true],
  ['http://refunds.example.org', false, false],
  ['http://127.0.0.1:4000', false, false],
  ['http://127.0.0.1:4000', true, true],
  [null, true, false],
])('%s, in development: %s, is usable: %s', (url, inDevelopment, usable) => {
  expect(isBackendUrlUsable(url, inDevelopment)).toBe(usable);
});
