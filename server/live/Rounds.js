/** Runs `round()` for many callers, one run at a time. Those who ask during a run share the next. */
export class Rounds {
  #round;
  #before;
  #latest = Promise.resolve();
  #queued = null;

  /** Those who ask while `before()` is awaited share the round that follows it. */
  constructor(round, { before } = {}) {
    this.#round = round;
    this.#before = before;
  }

  /** Settles as does a round that begins after this call. */
  next() {
    this.#queued ??= this.#latest = this.#runAfter(this.settled());
    return this.#queued;
  }

  settled() {
    return this.#latest.catch(() => {});
  }

  async #runAfter(previous) {
    await previous;
    await this.#before?.();
    this.#queued = null;
    await this.#round();
  }
}
