import {
  DEACTIVATED_MESSAGE,
  type ErrorReply,
} from '@coffee-cart/core/contracts/common';
import axios, { type AxiosError } from 'axios';
import { endSession, useSession } from '../auth/session';
import { checkConnection } from '../offline/connection';
import { ApiError } from './errors';
import { serverUrl } from './server-url';

const TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

export const UPLOAD = {
  timeout: 120_000,
  headers: { 'Content-Type': 'multipart/form-data' },
};

/** The one HTTP client. Most code wants `api`, which is built on it. */
export const http = axios.create({ timeout: TIMEOUT_MS });

function authorization(): string | undefined {
  const { token } = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
}

const isErrorReply = (body: unknown): body is ErrorReply =>
  typeof body === 'object' &&
  body !== null &&
  'code' in body &&
  'message' in body;

function toApiError({ response, code }: AxiosError): ApiError {
  if (response && isErrorReply(response.data))
    return new ApiError(response.status, response.data);
  // A proxy's own error page means that our server is not behind it.
  if (response && !GATEWAY_STATUSES.includes(response.status)) {
    return new ApiError(response.status, {
      code: 'internal',
      message: `The server answered with error ${response.status}.`,
    });
  }
  return new ApiError(0, {
    code: 'unreachable',
    message:
      code === 'ECONNABORTED'
        ? 'The server took too long to answer. Try again.'
        : 'Cannot reach the server. Check your connection and try again.',
  });
}

http.interceptors.request.use(
  (config) => {
    config.baseURL ??= serverUrl();
    config.headers.set('Authorization', authorization(), false);
    return config;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(null, (failure: unknown) => {
  if (!axios.isAxiosError(failure) || failure.code === 'ERR_CANCELED')
    throw failure;
  const error = toApiError(failure);
  if (error.status === 0) void checkConnection();

  // A late reply to an earlier session must not end the present one.
  const sentAs = failure.config?.headers.get('Authorization');
  if (sentAs && sentAs === authorization()) {
    if (error.code === 'deactivated')
      void endSession('deactivated', DEACTIVATED_MESSAGE);
    else if (error.status === 401)
      void endSession('expired', 'Your session has ended. Sign in again.');
  }
  throw error;
});
