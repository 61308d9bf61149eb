import { Thread } from '../Thread.js';

const SCRIPT = new URL('writeThreadScript.js', import.meta.url);
// Its garbage is small and short-lived, so V8's usual nursery would only add to the server's memory.
const resourceLimits = { maxYoungGenerationSizeMb: 4 };

/** A thread with its own connections to the database. It starts on first use, and again after a failure. */
export class WriteThread {
  #url;
  #thread = null;
  #opening = null;

  constructor(url) {
    this.#url = url;
  }

  /** Resolves to the `Thread`, ready for its `write` task. */
  open() {
    if (!this.#thread || this.#thread.hasCrashed) this.#opening = this.#start();
    return this.#opening;
  }

  async close() {
    await this.#opening?.catch(() => {});
    await this.#thread?.stop();
    this.#thread = null;
  }

  async #start() {
    const thread = (this.#thread = new Thread(SCRIPT, { resourceLimits }));
    try {
      await thread.ask('open', this.#url);
      return thread;
    } catch (error) {
      this.#thread = null;
      await thread.stop();
      throw error;
    }
  }
}
