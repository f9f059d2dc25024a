import axios, {AxiosError, isAxiosError} from 'axios';
import type {AxiosInstance, AxiosResponse} from 'axios';
import {parseJson} from '../../models/json';
import {ApiError, createResponseError} from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

export interface Api {
  /** Sends the bearer token, and rejects with an `ApiError`. */
  http: AxiosInstance;
  getToken(): string | null;
  /** Returns the address and the token header for a transfer that bypasses `http`. */
  describeRequest(path: string): {url: string; headers: Record<string, string>};
  /** Converts such a transfer's failed response, and reports a 401 or 410 like `http` does. */
  reportFailure(response: {status: number; body?: string}): ApiError;
}

export interface ApiOptions {
  apiUrl: string;
  getToken?(): string | null;
  onInvalidToken?(): void;
  onAccountDeleted?(): void;
}

function convertAxiosError(error: AxiosError): ApiError {
  const {response} = error;
  if (response && response.status >= 300) {
    return createResponseError(
      response.status,
      response.data,
      response.headers['retry-after'],
    );
  }
  const code =
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'no_connection';
  return new ApiError(code, error.message);
}

/** A proxy's page with status 200 must not clear an outbox entry. */
function requireJsonBody(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.data !== '') {
    throw createResponseError(response.status, response.data);
  }
  return response;
}

export function createApi({
  apiUrl,
  getToken = () => null,
  onInvalidToken,
  onAccountDeleted,
}: ApiOptions): Api {
  function getHeaders(): Record<string, string> {
    const token = getToken();
    return token === null ? {} : {Authorization: `Bearer ${token}`};
  }

  function reportError(error: ApiError): ApiError {
    if (error.code === 'invalid_token') {
      onInvalidToken?.();
    } else if (error.code === 'account_deleted') {
      onAccountDeleted?.();
    }
    return error;
  }

  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });
  http.interceptors.request.use(config => {
    config.headers.set(getHeaders());
    return config;
  });
  http.interceptors.response.use(requireJsonBody, (error: unknown) => {
    if (!isAxiosError(error)) {
      throw error;
    }
    const apiError = convertAxiosError(error);
    // A 401 for a token that was replaced in flight says nothing about the current one.
    const isTokenCurrent =
      error.config?.headers.Authorization === getHeaders().Authorization;
    throw isTokenCurrent ? reportError(apiError) : apiError;
  });

  return {
    http,
    getToken,
    describeRequest: path => ({url: apiUrl + path, headers: getHeaders()}),
    reportFailure: ({status, body}) =>
      reportError(createResponseError(status, parseJson(body ?? null))),
  };
}
