/** Runs `round()` for many callers, one run at a time. Those who ask during a run share the next. */
export class Rounds {
  #round;
  #running = null;
  #queued = null;

  constructor(round) {
    this.#round = round;
  }

  get isRunning() {
    return this.#running != null;
  }

  /** Settles as does a round that begins now or later. */
  next() {
    if (this.#queued) return this.#queued;
    if (this.#running) {
      const again = () => {
        this.#queued = null;
        return this.next();
      };
      return (this.#queued = this.#running.then(again, again));
    }
    this.#running = this.#round().finally(() => {
      this.#running = null;
    });
    return this.#running;
  }

  settled() {
    return Promise.allSettled([this.#running, this.#queued]);
  }
}
