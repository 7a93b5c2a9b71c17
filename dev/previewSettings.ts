import {createStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

interface PreviewSettings {
  login: string;
  auth: string;
  isConnected: boolean;
  isCameraAllowed: boolean;
  hasDefaultServer: boolean;
}

function parseSettings(query: URLSearchParams): PreviewSettings {
  return {
    login: query.get('login') ?? 'owner',
    auth: query.get('auth') ?? 'fake',
    isConnected: query.get('network') !== 'off',
    isCameraAllowed: query.get('camera') !== 'denied',
    hasDefaultServer: query.get('server') !== 'ask',
  };
}

const query = new URLSearchParams(location.search);

/** Kept for the lifetime of the browser tab, because navigation removes the query. */
export const previewSettings = createStore<PreviewSettings>()(
  persist(() => parseSettings(query), {
    name: 'previewSettings',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

if (
  ['login', 'auth', 'network', 'camera', 'server'].some(name => query.has(name))
) {
  previewSettings.setState(parseSettings(query));
}
