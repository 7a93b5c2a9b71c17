import axios, {isAxiosError, isCancel} from 'axios';
import type {AxiosInstance, AxiosRequestConfig, AxiosResponse} from 'axios';

import {REQUEST_TIMEOUT_MS} from '../config/limits';
import {ApiError, UnexpectedResponseError, UnreachableError} from './errors';

export type ApiClient = AxiosInstance;

export interface TokenSource {
  getAccessToken: () => Promise<string>;
  /** Replaces `rejectedToken`. Concurrent callers share one refresh request. */
  refreshAccessToken: (rejectedToken: string) => Promise<string>;
}

interface ApiClientOptions {
  /** The server address, followed by `/w/<id>` for a workspace's client. */
  baseUrl: string;
  adapter: AxiosRequestConfig['adapter'];
  tokenSource: TokenSource;
  onReachabilityChange: (isReachable: boolean) => void;
}

declare module 'axios' {
  interface AxiosRequestConfig {
    accessToken?: string;
    isRetryAfterRefresh?: boolean;
  }
}

export const UNAVAILABLE_STATUSES = [502, 503, 504];

/** Requests reject with one of the errors in `errors.ts`, or with axios's `CanceledError`. */
export function createApiClient({
  baseUrl,
  adapter,
  tokenSource,
  onReachabilityChange,
}: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // The server expects `status=a&status=b`, without brackets.
    paramsSerializer: {indexes: null},
    validateStatus: null,
  });

  async function checkResponse(
    response: AxiosResponse,
  ): Promise<AxiosResponse> {
    const {config, status, data} = response;
    if (UNAVAILABLE_STATUSES.includes(status)) {
      throw new UnreachableError(
        `${config.url} answered with status ${status}`,
      );
    }
    onReachabilityChange(true);
    if (status === 401 && config.accessToken && !config.isRetryAfterRefresh) {
      await tokenSource.refreshAccessToken(config.accessToken);
      return client.request({...config, isRetryAfterRefresh: true});
    }
    if (status === 204 || (status < 300 && typeof data === 'object')) {
      return response;
    }
    if (typeof data?.code === 'string') {
      throw new ApiError(status, data);
    }
    throw new UnexpectedResponseError(status);
  }

  function translateFailure(failure: unknown): never {
    const error =
      isAxiosError(failure) && !isCancel(failure)
        ? new UnreachableError(`no response: ${String(failure)}`)
        : failure;
    if (error instanceof UnreachableError) {
      onReachabilityChange(false);
    }
    throw error;
  }

  client.interceptors.request.use(async config => {
    config.accessToken = await tokenSource.getAccessToken();
    config.headers.Authorization = `Bearer ${config.accessToken}`;
    return config;
  });
  client.interceptors.response.use(checkResponse);
  client.interceptors.response.use(null, translateFailure);
  return client;
}
