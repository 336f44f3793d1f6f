import axios from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Its calls resolve with the response body, and reject with an ApiError. */
export const http = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

let sessionToken = null;

export function getSessionToken() {
  return sessionToken;
}

export function setSessionToken(token) {
  sessionToken = token;
  http.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

export function configureHttp({ apiUrl, onUnauthorized, onUnreachable }) {
  http.defaults.baseURL = apiUrl;
  http.interceptors.response.clear();
  http.interceptors.response.use(
    response => response.data,
    axiosError => {
      const error = new ApiError(axiosError);
      // A late 401 for an earlier session must not sign out the current one.
      const isCurrentSession =
        axiosError.config?.headers.Authorization === `Bearer ${sessionToken}`;
      if (error.status === 401 && isCurrentSession) {
        onUnauthorized();
      }
      if (error.code === 'unreachable') {
        onUnreachable();
      }
      throw error;
    },
  );
}
