import { gather } from './gather.js';

// The map waits while a group runs.
const MAX_GROUP_MS = 15;

/**
 * Runs SQLite's writes one after another, and commits those that arrive together as one: a commit's `fsync`
 * holds the thread for longer than several claims do. No write is answered before its commit.
 */
export class GroupCommit {
  #connection;
  #kysely;
  #waiting = [];
  #isDraining = false;
  #committing = null;
  #loans = new Set();

  /** `kysely` runs on `connection`, which is better-sqlite3's. */
  constructor(connection, kysely) {
    this.#connection = connection;
    this.#kysely = kysely;
  }

  /** Runs `work(tx)`, all or nothing. */
  transact(work) {
    const outcome = new Promise((resolve, reject) => this.#waiting.push({ work, resolve, reject }));
    if (!this.#isDraining) this.#drain();
    return outcome;
  }

  /** Runs `write()`, which uses another connection, between groups: SQLite's own lock keeps no queue. */
  async lend(write) {
    while (this.#committing) await this.#committing;
    const loan = write();
    this.#loans.add(loan);
    return loan.finally(() => this.#loans.delete(loan));
  }

  async #drain() {
    this.#isDraining = true;
    while (this.#waiting.length > 0) {
      await gather();
      this.#committing = Promise.allSettled(this.#loans).then(() => this.#commitGroup());
      await this.#committing;
      this.#committing = null;
    }
    this.#isDraining = false;
  }

  async #commitGroup() {
    const group = [this.#waiting.shift()];
    try {
      const answers = await this.#kysely.transaction().execute((tx) => this.#runGroup(tx, group));
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  /** Adds waiting writes to `group` as it runs them. Resolves to a function for each that answers its caller. */
  async #runGroup(tx, group) {
    const fullAt = performance.now() + MAX_GROUP_MS;
    // The first write is undone with the transaction itself, so a lone import needs no savepoint.
    const [first] = group;
    const result = await first.work(tx);
    const answers = [() => first.resolve(result)];
    while (this.#waiting.length > 0 && performance.now() < fullAt) {
      group.push(this.#waiting.shift());
      answers.push(await this.#runInSavepoint(tx, group.at(-1)));
    }
    return answers;
  }

  async #runInSavepoint(tx, { work, resolve, reject }) {
    this.#connection.prepare('savepoint write').run();
    try {
      const result = await work(tx);
      this.#connection.prepare('release write').run();
      return () => resolve(result);
    } catch (error) {
      // On a full disk SQLite rolls the whole transaction back by itself.
      if (!this.#connection.inTransaction) throw error;
      this.#connection.prepare('rollback to write').run();
      this.#connection.prepare('release write').run();
      return () => reject(error);
    }
  }
}
