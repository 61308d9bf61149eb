import { MINUTE } from '../../rules/time.js';
import { changeReaderFor } from './changes.js';

const KEEP_CHANGES_MS = 10 * MINUTE;
// Well inside the time that rows are kept, which leaves room for clocks that differ.
const MAX_SILENCE_MS = KEEP_CHANGES_MS / 2;
const PRUNE_BATCH = 2000;

/** What listeners get in place of rows that may have been pruned. */
const EVERYTHING = [{ kind: 'catalogue' }, { kind: 'map' }, { kind: 'everyone' }];

/** Hands committed change rows, from any process, to this process's listeners. */
export class ChangeFeed {
  #db;
  #reader;
  #cursor;
  #polledAt;
  #listeners = [];

  constructor(db) {
    this.#db = db;
    this.#reader = changeReaderFor(db.engine);
  }

  /** Call before listeners load their state, so that no write falls between the two. */
  async start() {
    this.#cursor = await this.#reader.start(this.#db.read);
    this.#polledAt = Date.now();
  }

  /** `listener(changes)` must not write, and may hear of a change again if another listener failed. */
  subscribe(listener) {
    this.#listeners.push(listener);
  }

  async poll() {
    const startedAt = Date.now();
    const news = await this.#reader.since(this.#db.read, this.#cursor);
    const changes = startedAt - this.#polledAt > MAX_SILENCE_MS ? EVERYTHING : news.changes;
    if (changes.length > 0) {
      for (const listener of this.#listeners) await listener(changes);
    }
    this.#cursor = news.cursor;
    this.#polledAt = startedAt;
  }

  /** Deletes old rows, oldest first, in batches that hold neither the lock nor the map for long. */
  async prune() {
    const cutOff = Date.now() - KEEP_CHANGES_MS;
    const oldest = this.#db.read.selectFrom('changes').orderBy('id');
    const isAnyOld = async () =>
      (await oldest.select('writtenAt').limit(1).executeTakeFirst())?.writtenAt < cutOff;
    while (await isAnyOld()) {
      await this.#db.write((tx) =>
        tx
          .deleteFrom('changes')
          .where('id', 'in', oldest.select('id').limit(PRUNE_BATCH))
          .where('writtenAt', '<', cutOff)
          .execute(),
      );
    }
  }
}
