import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../OperatorError.js';

const OWNER_ONLY = 0o600;

function explain(error) {
  throw new OperatorError(
    `Cannot write a working file in ${tmpdir()} (${error.code}). Set TMPDIR to a folder with room.`,
  );
}

/** A list kept on disk, for more values than memory should hold. It can be read any number of times. */
export async function openSpool() {
  const path = join(tmpdir(), `cafe-deals-${randomUUID()}`);
  const file = await open(path, 'wx+', OWNER_ONLY).catch(explain);
  // An open file outlives its name, so not even a killed import leaves it behind.
  await unlink(path);
  const sizes = [];
  return {
    async add(value) {
      const bytes = Buffer.from(JSON.stringify(value));
      await file.appendFile(bytes).catch(explain);
      sizes.push(bytes.length);
    },
    async *read() {
      let position = 0;
      for (const size of sizes) {
        const { buffer } = await file.read({ buffer: Buffer.alloc(size), position });
        position += size;
        yield JSON.parse(buffer);
      }
    },
    close: () => file.close(),
  };
}
