import { Thread } from '../Thread.js';
import { readMapSummary } from './summary.js';

const ROWS_A_READ = 2000;

async function startThread(read) {
  const { version } = await readMapSummary(read);
  const thread = new Thread(new URL('atlasThread.js', import.meta.url), { workerData: { version } });
  try {
    for (let after = ''; ;) {
      const rows = await read
        .selectFrom('mapFeatures')
        .selectAll()
        .where('id', '>', after)
        .orderBy('id')
        .limit(ROWS_A_READ)
        .execute();
      await thread.ask('add', rows);
      if (rows.length < ROWS_A_READ) return thread;
      after = rows.at(-1).id;
    }
  } catch (error) {
    await thread.stop();
    throw error;
  }
}

/** The loaded streets and places. They are read on first use, and again after each `import-map`. */
export class Atlas {
  #db;
  #starting = null;

  constructor({ db, feed }) {
    this.#db = db;
    feed.subscribe((changes) => {
      // Not awaited: the feed must not wait for a thread that is still indexing.
      if (changes.some(({ kind }) => kind === 'map')) this.close();
    });
  }

  summary() {
    return readMapSummary(this.#db.read);
  }

  /** Resolves to the gzipped `tile` at { z, x, y }, or null, and the `version` that it was cut from. */
  async tile(address) {
    const { version, bytes } = await this.#ask('tile', address);
    return { version, tile: bytes && Buffer.from(bytes) };
  }

  /** Resolves to the best places for { q, near }. */
  search(query) {
    return this.#ask('search', query);
  }

  /** Frees the thread. A later question starts another. */
  async close() {
    const starting = this.#starting;
    this.#starting = null;
    const thread = await starting?.catch(() => null);
    await thread?.stop();
  }

  async #ask(task, input) {
    const starting = (this.#starting ??= startThread(this.#db.read));
    try {
      return await (await starting).ask(task, input);
    } catch (error) {
      if (this.#starting === starting) await this.close();
      throw error;
    }
  }
}
