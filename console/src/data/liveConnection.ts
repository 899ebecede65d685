import { io } from 'socket.io-client';

import { getAccessToken } from './httpClient';

const RECONNECT_DELAY_MS = 3000;

interface LiveHandlers {
  /** Called when the company's data has changed, or may have while the socket was down. */
  onChange: () => void;
  onConnectionChange: (isConnected: boolean) => void;
}

/** Returns a function that closes the connection. */
export function openLiveConnection({ onChange, onConnectionChange }: LiveHandlers): () => void {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  const socket = io({
    // Long polling is the fallback, because with several server processes it needs sticky sessions.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    auth: (sendAuth) => {
      void getAccessToken()
        .catch(() => null)
        .then((token) => {
          sendAuth({ token });
        });
    },
  });

  function handleDisconnect(): void {
    onConnectionChange(false);
    // Socket.IO reconnects by itself unless the server refused or closed the connection. Then the
    // refetch either renews the access token or finds that the sign-in has ended.
    if (socket.active) return;
    onChange();
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }

  socket.on('connect', () => {
    onConnectionChange(true);
    onChange();
  });
  socket.on('changed', onChange);
  socket.on('disconnect', handleDisconnect);
  socket.on('connect_error', handleDisconnect);

  return () => {
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  };
}
