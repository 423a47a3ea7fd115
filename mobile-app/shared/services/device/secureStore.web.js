// A browser has no keychain. Session storage at least ends with the tab.
export const readSecret = async (key) => sessionStorage.getItem(key);
export const writeSecret = async (key, value) => sessionStorage.setItem(key, value);
export const deleteSecret = async (key) => sessionStorage.removeItem(key);
