import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 30_000;
const POLL_MS = 10;

/** Resolves to the first truthy result of `check`. It waits long enough for a very busy machine. */
export async function eventually(check) {
  const giveUpAt = performance.now() + PATIENCE_MS;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (performance.now() > giveUpAt) throw new Error(`This never came true: ${check}`);
    await sleep(POLL_MS);
  }
}
