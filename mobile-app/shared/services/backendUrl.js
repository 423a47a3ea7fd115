import { Platform } from 'react-native';

/** The web build is served by its backend; a phone build is told where its backend is. */
export const BACKEND_URL = Platform.OS === 'web' ? '' : process.env.EXPO_PUBLIC_BACKEND_URL;

/** A release build never sends tokens or health data without TLS. */
export const isBackendUrlUsable = (url = BACKEND_URL, inDevelopment = __DEV__) =>
  Platform.OS === 'web' || (inDevelopment ? /^https?:\/\/./i : /^https:\/\/./i).test(url ?? '');
