// A page cannot set the screen's brightness.
export const raiseBrightness = async () => {};
export const restoreBrightness = async () => {};
