import { once } from 'node:events';
import { io } from 'socket.io-client';

/** A socket as the app opens it, closed when the node:test case `t` ends. */
export function openSocket(t, address, user) {
  const socket = io(address, {
    transports: ['websocket'],
    auth: { token: user.token },
    forceNew: true,
    reconnectionDelay: 50,
  });
  t.after(() => socket.close());
  return socket;
}

/** Resolves, once the server has greeted it, to what the user's socket hears from then on. */
export async function listenAs(t, address, user) {
  const socket = openSocket(t, address, user);
  await once(socket, 'changed');
  const heard = { changes: 0, pushes: [] };
  socket.on('changed', () => (heard.changes += 1));
  socket.on('push', ({ offerId }) => heard.pushes.push(offerId));
  return heard;
}
