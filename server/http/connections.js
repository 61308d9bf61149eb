import { SECOND } from '../../rules/time.js';

const SWEEP_MS = 50;
const GRACE_MS = 20 * SECOND;

/**
 * Closing lets requests in flight finish. Node would then hold their connections open for the
 * keep-alive time, and would wait for a stalled upload for ever.
 */
export function drainOnClose(app) {
  app.addHook('preClose', async () => {
    const { server } = app;
    if (!server.listening) return;
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}

/**
 * Node can tell a closed connection's address only if it was asked while it was open, and a request that
 * had to wait may outlive its connection.
 */
export function rememberClientAddresses(app) {
  app.server.on('connection', (socket) => {
    if (!socket.remoteAddress) socket.destroy();
  });
}
