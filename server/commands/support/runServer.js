import { isIPv6 } from 'node:net';
import { hasWebBuild } from '../../http/webApp.js';
import { OperatorError } from '../../OperatorError.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

// The handlers stay, because a terminal and npm each pass on the same Ctrl+C.
const nextStopSignal = () =>
  new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));

/** Resolves to the address. */
async function listen(app, { HOST: host, PORT: port }) {
  await app.listen({ host, port }).catch((error) => {
    if (!['listen', 'getaddrinfo'].includes(error.syscall)) throw error;
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}, port ${port} (${error.code}). Check HOST and PORT.`,
    );
  });
  return `http://${isIPv6(host) ? `[${host}]` : host}:${app.server.address().port}`;
}

/** Serves until SIGINT or SIGTERM, then finishes the requests in flight. */
export async function runServer(app, { notes = [] } = {}) {
  try {
    const address = await listen(app, app.context.config);
    const stopped = nextStopSignal();
    const missingBuild = hasWebBuild() ? [] : ['The web app is not built, so only the API is served.'];
    console.log([...notes, ...missingBuild, `Listening on ${address}`].join('\n'));
    await stopped;
  } finally {
    await app.close();
  }
}
