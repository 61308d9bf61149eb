import { setImmediate as nextTurn } from 'node:timers/promises';

const MAX_TURNS = 16;
const MAX_WAIT_MS = 25;

/**
 * Waits for more work of the same kind to arrive. Turns of an idle event loop take microseconds, so this
 * costs time only while the server is busy, which is when doing things together pays.
 */
export async function gather() {
  const until = performance.now() + MAX_WAIT_MS;
  for (let turn = 0; turn < MAX_TURNS && performance.now() < until; turn += 1) await nextTurn();
}
