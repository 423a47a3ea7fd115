// The one axios client: it adds the token and the language, notices a lost connection, and ends the session on a 401.
// A call resolves to its response, and only if `config.isExpected(response)` says that the backend sent it.
import axios from 'axios';
import i18next from 'i18next';
import { ApiError, cancelledError, gatewayError, isCancelled } from './apiError';
import { BACKEND_URL, isBackendUrlUsable } from './backendUrl';
import { noteNoReply, noteReply } from './connectionStore';
import { lapseSession, useSessionStore } from './session/sessionStore';

export const SILENCE_MS = 20_000;
// The phone counts a byte as sent once it is queued, and the server then has to check the files.
export const SILENCE_AFTER_UPLOAD_MS = 60_000;

export const http = axios.create({ baseURL: `${BACKEND_URL}/api`, timeout: SILENCE_MS });

function noReply() {
  noteNoReply();
  return new ApiError(0);
}

http.interceptors.request.use((config) => {
  if (!isBackendUrlUsable()) throw new ApiError(0, { code: 'insecure_backend' });
  config.headers['Accept-Language'] = i18next.language;
  const { tokens, signInCount } = useSessionStore.getState();
  if (!tokens || config.headers.Authorization) return config;
  config.headers.Authorization = `Bearer ${tokens.accessToken}`;
  return { ...config, signInCount };
});

http.interceptors.response.use(
  (response) => {
    noteReply();
    if (!response.config.isExpected(response)) throw gatewayError();
    return response;
  },
  (error) => {
    if (axios.isCancel(error)) throw cancelledError();
    if (!axios.isAxiosError(error)) throw error;
    const { response, config } = error;
    // React Native reports a dropped connection as a response with status 0.
    if (!response?.status) throw noReply();
    noteReply();
    if (!response.headers['content-type']?.startsWith('application/problem+json')) throw gatewayError();
    // A late 401 from an earlier session must not end the present one.
    const isOfThisSession = config.signInCount === useSessionStore.getState().signInCount;
    if (response.status === 401 && isOfThisSession) lapseSession();
    throw new ApiError(response.status, response.data);
  },
);

/** Makes a call that carries a file. It may take any time, so long as bytes keep moving. */
export async function transfer({ signal, onProgress, ...config }) {
  if (signal?.aborted) throw cancelledError();
  const controller = new AbortController();
  const stop = () => controller.abort();
  let timer;
  function allowSilence(ms) {
    clearTimeout(timer);
    timer = setTimeout(stop, ms);
  }

  signal?.addEventListener('abort', stop);
  allowSilence(SILENCE_MS);
  try {
    return await http.request({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: () => allowSilence(SILENCE_MS),
      onUploadProgress({ progress = 0 }) {
        allowSilence(progress === 1 ? SILENCE_AFTER_UPLOAD_MS : SILENCE_MS);
        onProgress?.(progress);
      },
    });
  } catch (error) {
    throw isCancelled(error) && !signal?.aborted ? noReply() : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', stop);
  }
}
