// The tokens at rest. When the secure store fails, as after a phone is restored, the user just signs in again.
import { deleteSecret, readSecret, writeSecret } from '../device/secureStore';

const KEY = 'tokens';

export const storeTokens = (tokens) => writeSecret(KEY, JSON.stringify(tokens)).catch(() => {});
export const forgetTokens = () => deleteSecret(KEY).catch(() => {});
export const readTokens = () =>
  readSecret(KEY)
    .then(JSON.parse)
    .catch(() => null);
