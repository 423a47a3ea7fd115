// The one axios client: it adds the token, notices a lost connection, and ends the session on a 401.
import axios from 'axios';
import { ApiError } from './apiError';
import { BACKEND_URL, isBackendUrlUsable } from './backendUrl';
import { noteNoReply, noteReply } from './connectionStore';
import { lapseSession, useSessionStore } from './session/sessionStore';

const REPLY_TIMEOUT_MS = 20_000;

export const http = axios.create({ baseURL: `${BACKEND_URL}/api`, timeout: REPLY_TIMEOUT_MS });

http.interceptors.request.use((config) => {
  if (!isBackendUrlUsable()) throw new ApiError(0, { code: 'insecure_backend' });
  const { tokens, signInCount } = useSessionStore.getState();
  if (!tokens || config.headers.Authorization) return config;
  config.headers.Authorization = `Bearer ${tokens.accessToken}`;
  return { ...config, signInCount };
});

http.interceptors.response.use(
  (response) => {
    noteReply();
    return response.data;
  },
  (error) => {
    if (!axios.isAxiosError(error)) throw error;
    const { response, config } = error;
    // React Native reports a dropped connection as a response with status 0.
    const status = response?.status ?? 0;
    if (status) noteReply();
    else noteNoReply();
    // A late 401 from an earlier session must not end the present one.
    if (status === 401 && config.signInCount === useSessionStore.getState().signInCount) lapseSession();
    throw new ApiError(status, response?.data ?? {});
  },
);
