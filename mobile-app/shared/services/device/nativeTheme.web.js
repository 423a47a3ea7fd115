/** Has what the browser draws itself (scroll bars, the ground behind the page) follow the theme. */
export function showNativeTheme(_choice, { dark, colors }) {
  document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  document.body.style.backgroundColor = colors.background;
}
