// What one file may cost. Past a cap, a file is refused or its reading gives up.

const MB = 1024 * 1024;

/** An owner uses one at a time, so the other is free for everyone else. */
export const DECODERS = 2;

export const PDF_CHECK_CAPS = { cpuMs: 10_000, memoryBytes: 256 * MB, keptMemoryBytes: 160 * MB };
/** For one image or page. A colour A4 page at 600 dpi, as a progressive JPEG, is the most that must fit. */
export const DECODING_CAPS = { cpuMs: 10_000, memoryBytes: 600 * MB, keptMemoryBytes: 224 * MB };
/** Past this, no further page of the file is begun. */
export const MAX_FILE_CPU_MS = 20_000;

export const MAX_PAGES = 12;
/** Retouching costs several times a first look, and most further pages have no code to bring out. */
export const MAX_RETOUCHED_PAGES = 4;
export const MAX_IMAGE_PIXELS = 70_000_000;

/** The short side of the picture that is searched for a code. The long side follows, so a long receipt stays legible. */
export const PICTURE_WIDTH = 1700;
export const ENLARGED_WIDTH = 2250;
const MAX_PICTURE_PIXELS = 9_000_000;

/** The scale that gives a picture this short side, or as near as its pixels may go. */
export const scaleTo = (shortSide, { width, height }) =>
  Math.min(shortSide / Math.min(width, height), Math.sqrt(MAX_PICTURE_PIXELS / (width * height)));
