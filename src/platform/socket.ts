import type {SocketFactory} from './PlatformServices';

export const openSocket: SocketFactory = ({
  url,
  accessToken,
  onOpen,
  onMessage,
  onClose,
}) => {
  const socket = new WebSocket(url, null, {
    headers: {Authorization: `Bearer ${accessToken}`},
  });
  socket.onopen = () => onOpen();
  socket.onmessage = event => onMessage(event.data);
  // A close event follows every error event, also for a refused handshake.
  socket.onclose = () => onClose();
  return {close: () => socket.close()};
};
