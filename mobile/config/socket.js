import { io } from 'socket.io-client';
import { SERVER_URL } from './server';

/** Opens the app's one connection, which reconnects by itself. Returns how to close it. */
export function openSocket(token, { onChanged, onPush }) {
  const socket = io(SERVER_URL, { transports: ['websocket'], auth: { token }, forceNew: true });
  socket.on('changed', onChanged);
  socket.on('push', onPush);
  // When the server turns it away the session has probably ended, which the next request will show.
  socket.on('connect_error', () => socket.active || onChanged());
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && onChanged());
  return () => socket.close();
}
