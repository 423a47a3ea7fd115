const USUAL_FONT_SIZE = 16;

/** The web build sizes text in pixels, so the browser's font size setting is applied here. */
export const TYPE_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const useTextScale = () => TYPE_SCALE;
