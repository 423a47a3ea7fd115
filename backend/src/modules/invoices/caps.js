// What one file may cost. Past a cap, a file is refused or its reading is null.

/** Readings that are arriving, waiting or running at once. */
export const MAX_OPEN_READINGS = 64;

export const PDF_CHECK_TIMEOUT_MS = 10_000;
export const DECODING_TIMEOUT_MS = 10_000;

export const MAX_IMAGE_SIDE = 12_000;
/** A JPEG shrinks as it is decoded, and a PNG is decoded in strips. A progressive one of either is all in memory at once. */
export const MAX_IMAGE_PIXELS = { jpeg: 52_000_000, png: 16_000_000, progressive: 5_000_000 };
export const MAX_PDF_HEAP_BYTES = 80 * 1024 * 1024;

/** The long side of the picture that is searched for a code. */
export const PAGE_SIDE = 2400;
export const ENLARGED_SIDE = 3000;
