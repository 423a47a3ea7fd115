/** In a browser this is the keyboard's focus too, so a field that has it keeps it. */
export function moveReaderTo(element) {
  if (document.activeElement instanceof HTMLInputElement) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
