// The map library has no web build, so in a browser the list stands alone.
export const ProviderMap = () => null;
