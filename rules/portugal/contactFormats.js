import { compact } from '../text.js';

export const tidyMobile = (text) =>
  compact(text)
    .replace(/^tel:|[().-]/gi, '')
    .replace(/^(\+351|00351|351(?=\d{9}$))/, '');

export const isMobile = (mobile) => /^[1-9]\d{8}$/.test(mobile);

/** A national number to read, in groups of three. Any other stays as it was written. */
export const formatPhone = (number) => number.replace(/^(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3');

export const tidyPostcode = (text) => compact(text).replace(/^(\d{4})-?(\d{3})$/, '$1-$2');

export const isPostcode = (postcode) => /^[1-9]\d{3}-\d{3}$/.test(postcode);

/** The four-digit area of a postcode typed in full or in part, or null when the text is no postcode. */
export const postcodeArea = (text) => /^(\d{4})(-\d{3})?$/.exec(tidyPostcode(text))?.[1] ?? null;
