import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A list kept on disk, for more values than memory should hold. It can be read any number of times. */
export async function openSpool() {
  const folder = await mkdtemp(join(tmpdir(), 'cafe-deals-'));
  const file = await open(join(folder, 'spool'), 'a+');
  // An open file outlives its name, so not even a killed import leaves it behind.
  await rm(folder, { recursive: true });
  const sizes = [];
  return {
    async add(value) {
      const bytes = Buffer.from(JSON.stringify(value));
      await file.appendFile(bytes);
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
