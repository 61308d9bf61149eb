import clientAddress from '@fastify/proxy-addr';
import { Server } from 'socket.io';
import { SECOND } from '../../rules/time.js';
import { limitToShare } from '../accounts/rateShares.js';
import { findSessionUser, hashSecret } from '../accounts/sessions.js';
import { Rooms } from './Rooms.js';

const CONNECTIONS_SHARE_OF_RATE_LIMIT = 1 / 10;
// An app sends its token, and after that only heartbeats.
const MAX_MESSAGE_BYTES = 1024;
const SIGN_IN_TIMEOUT_MS = 10 * SECOND;

/** The token alone decides whose room a socket joins. */
const identifyWith = (context) => (socket, next) => {
  const { token } = socket.handshake.auth;
  if (typeof token !== 'string') return next(new Error('signed_out'));
  findSessionUser(context, token).then(
    (user) => {
      if (!user) return next(new Error('signed_out'));
      socket.data = { userId: user.id, tokenHash: hashSecret(token) };
      next();
    },
    // An app does not try again after a refusal, but does after a drop.
    () => socket.conn.close(),
  );
};

export default async function socketRoutes(app) {
  const { context } = app;
  const limitConnections = limitToShare(app, CONNECTIONS_SHARE_OF_RATE_LIMIT);
  const isTrustedProxy = clientAddress.compile(context.config.TRUST_PROXY ?? []);
  const rooms = new Rooms(context);

  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: SIGN_IN_TIMEOUT_MS,
    allowRequest: (request, decide) =>
      limitConnections(clientAddress(request, isTrustedProxy)).then(
        () => decide(null, true),
        (refusal) => decide(refusal.message, false),
      ),
  });
  io.use(identifyWith(context));
  io.on('connection', (socket) => {
    socket.onAny(() => socket.conn.close());
    rooms.admit(socket);
  });
  context.feed.subscribe((changes) => rooms.hear(changes));

  // A polite close waits for the phone's answer, which may never come.
  const connections = new Set();
  app.server.on('upgrade', (request, connection) => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
  });
  app.addHook('preClose', async () => {
    app.server.removeAllListeners('upgrade');
    for (const connection of connections) connection.destroy();
  });
  app.addHook('onClose', () => rooms.settled());
}
