// What the dropdown library takes from lodash's index. See metro.config.js.
export { default as debounce } from 'lodash/debounce';
