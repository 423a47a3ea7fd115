// What one file may cost. Past a cap, a file is refused or its reading is null.

/** Readings that are arriving, waiting or running at once. */
export const MAX_OPEN_READINGS = 64;

export const INSPECTION = { timeoutMs: 10_000 };
export const DECODING = { timeoutMs: 10_000, niceIncrement: 10 };

export const MAX_IMAGE_SIDE = 12_000;
export const MAX_IMAGE_PIXELS = 52_000_000;
/** A progressive JPEG or an interlaced PNG cannot be decoded in strips, so all of it is held at once. */
export const MAX_PROGRESSIVE_IMAGE_PIXELS = 13_000_000;
export const MAX_PDF_HEAP_BYTES = 96 * 1024 * 1024;

/** The long side of the picture that is searched for a code. */
export const PAGE_SIDE = 2400;
export const ENLARGED_SIDE = 3000;
