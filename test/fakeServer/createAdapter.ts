import axios, {AxiosError} from 'axios';
import type {AxiosAdapter, GenericAbortSignal} from 'axios';

import {parseRequest} from './http';
import type {FakeRequest, FakeResponse} from './http';

/** Resolves null for a lost connection. */
export type Transport = (request: FakeRequest) => Promise<FakeResponse | null>;

/** Rejects on a lost connection, on `signal`, and after `timeoutMs` unless that is 0. */
export function waitForResponse(
  pendingResponse: Promise<FakeResponse | null>,
  signal: GenericAbortSignal | undefined,
  timeoutMs = 0,
): Promise<FakeResponse> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<FakeResponse>((resolve, reject) => {
    const rejectWithCode = (code: string) => reject(new AxiosError(code, code));
    if (timeoutMs > 0) {
      timer = setTimeout(
        () => rejectWithCode(AxiosError.ECONNABORTED),
        timeoutMs,
      );
    }
    signal?.addEventListener?.('abort', () =>
      rejectWithCode(AxiosError.ERR_CANCELED),
    );
    pendingResponse.then(
      response =>
        response ? resolve(response) : rejectWithCode(AxiosError.ERR_NETWORK),
      reject,
    );
  }).finally(() => clearTimeout(timer));
}

export function createAdapter(sendRequest: Transport): AxiosAdapter {
  return async config => {
    const request = parseRequest(
      config.method ?? 'GET',
      axios.getUri(config),
      config.headers,
      config.data,
    );
    const {status, body} = await waitForResponse(
      sendRequest(request),
      config.signal,
      config.timeout,
    );
    return {status, statusText: '', data: body, headers: {}, config};
  };
}
