// The map library has no web build, so in a browser only the list shows.
export const ProviderMap = () => null;
