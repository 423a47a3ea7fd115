import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

/** A secret, and the hash of it that ties the one-time code to this app (RFC 7636, S256). */
export async function makeProofKey() {
  const codeVerifier = randomUUID() + randomUUID();
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return { codeVerifier, codeChallenge: base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '') };
}
