export type ServerAddressProblem = 'empty' | 'malformed' | 'insecure';

type ParsedServerAddress =
  {serverUrl: string} | {problem: ServerAddressProblem};

const SCHEME = '(?:(https?)://)?';
const HOST = '([^\\s/:@?#,\\\\[\\]]+|\\[[0-9a-f:]+\\])';
const PORT = '(?::(\\d{1,5}))?';
const PATH = '(/[^\\s?#]*)?';
const QUERY_OR_FRAGMENT = '(?:[?#]\\S*)?';
const ADDRESS_PATTERN = new RegExp(
  `^${SCHEME}${HOST}${PORT}${PATH}${QUERY_OR_FRAGMENT}$`,
  'i',
);

const MAX_PORT = 65_535;

/** Converts a typed address to the one base URL under which that server's data is stored. */
export function parseServerAddress(
  text: string,
  allowsHttp: boolean,
): ParsedServerAddress {
  const address = text.trim();
  if (address === '') {
    return {problem: 'empty'};
  }
  const [, typedScheme = 'https', host, port, path = ''] =
    ADDRESS_PATTERN.exec(address) ?? [];
  if (host === undefined || Number(port) > MAX_PORT) {
    return {problem: 'malformed'};
  }
  const scheme = typedScheme.toLowerCase();
  if (scheme === 'http' && !allowsHttp) {
    return {problem: 'insecure'};
  }
  const defaultPort = scheme === 'https' ? '443' : '80';
  const portSuffix =
    port === undefined || port === defaultPort ? '' : `:${port}`;
  const basePath = path.replace(/\/+$/, '');
  return {
    serverUrl: `${scheme}://${host.toLowerCase()}${portSuffix}${basePath}`,
  };
}

/** Omits `https://`, so that only an insecure address shows its scheme. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
