import { MAX_DOCUMENT_BYTES } from '@beneficiary/rules';
import { formatFileSize } from './fileSize';

test.each([
  [1, 'en', '1 kB'],
  [999 * 1024, 'en', '999 kB'],
  [999 * 1024 + 1, 'en', '1.0 MB'],
  [2_500_000, 'pt-PT', '2,4 MB'],
  [MAX_DOCUMENT_BYTES, 'en', '10.0 MB'],
])('%d bytes in %s read %s', (bytes, language, text) => {
  expect(formatFileSize(bytes, language)).toBe(text.replace(' ', '\u00a0'));
});
