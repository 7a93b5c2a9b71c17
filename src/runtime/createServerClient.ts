import {createApiClient} from '../api/client';
import type {ApiClient, TokenSource} from '../api/client';
import type {PlatformServices} from '../platform/PlatformServices';
import type {ConnectionStore} from '../stores/connectionStore';

interface ServerClientOptions {
  services: PlatformServices;
  connectionStore: ConnectionStore;
  tokens: TokenSource;
}

/** Creates a client that records in `connectionStore` whether its requests reach the server. */
export function createServerClient(
  baseUrl: string,
  {services, connectionStore, tokens}: ServerClientOptions,
): ApiClient {
  return createApiClient({
    baseUrl,
    adapter: services.httpAdapter,
    tokenSource: tokens,
    onReachabilityChange: isServerReachable =>
      connectionStore.setState({isServerReachable}),
  });
}
