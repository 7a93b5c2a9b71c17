import axios from 'axios';
import type {AxiosRequestConfig} from 'axios';

import {REQUEST_TIMEOUT_MS} from '../config/limits';
import {UNAVAILABLE_STATUSES} from './client';

export type ServerKind =
  'deskrover' | 'otherService' | 'unavailable' | 'unreachable';

/** Reads the OpenID discovery document, in which a Deskrover server names its API version. */
export async function identifyServer(
  serverUrl: string,
  adapter: AxiosRequestConfig['adapter'],
): Promise<ServerKind> {
  try {
    const {status, data} = await axios.get(
      '/.well-known/openid-configuration',
      {
        baseURL: serverUrl,
        adapter,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
      },
    );
    if (UNAVAILABLE_STATUSES.includes(status)) {
      return 'unavailable';
    }
    return data?.deskrover_api_version ? 'deskrover' : 'otherService';
  } catch {
    return 'unreachable';
  }
}
