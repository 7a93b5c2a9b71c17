import {AxiosError, getAdapter} from 'axios';
import type {AxiosAdapter} from 'axios';

import type {
  Connectivity,
  SocketFactory,
} from '../../src/platform/PlatformServices';
import {previewSettings} from '../previewSettings';

export function requireConnection(): void {
  if (!previewSettings.getState().isConnected) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    listener(previewSettings.getState().isConnected);
    return previewSettings.subscribe((settings, previousSettings) => {
      if (settings.isConnected !== previousSettings.isConnected) {
        listener(settings.isConnected);
      }
    });
  },
};

/** A request that is in flight when the connection ends reaches the server and loses its response. */
export const httpAdapter: AxiosAdapter = async config => {
  requireConnection();
  const response = await getAdapter('xhr')(config);
  requireConnection();
  return response;
};

export const openSocket: SocketFactory = ({
  url,
  accessToken,
  onOpen,
  onMessage,
  onClose,
}) => {
  const socket = new WebSocket(`${url}?${new URLSearchParams({accessToken})}`);
  const unsubscribe = connectivity.subscribe(isConnected => {
    if (!isConnected) {
      socket.close();
    }
  });
  socket.onopen = () => onOpen();
  socket.onmessage = event => onMessage(event.data);
  socket.onclose = () => {
    unsubscribe();
    onClose();
  };
  return {close: () => socket.close()};
};
