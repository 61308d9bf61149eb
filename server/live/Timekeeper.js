import { MINUTE, SECOND } from '../../rules/time.js';

const POLL_MS = 50;
const CHORE_MS = MINUTE;
const PATIENCE_MS = 2 * SECOND;

/** Keeps this process level with the database and the clock. */
export class Timekeeper {
  #clock;
  #feed;
  #log;
  #jobs = [];
  #chores = [];
  #nextDueAt = -Infinity;
  #hasUnreadWrite = false;
  #running = null;
  #queued = null;
  /** When the oldest round that has not succeeded began, in real time. */
  #tryingSince = null;
  #tidying = null;
  #timers = [];
  #isFailing = false;

  constructor({ db, clock, feed, log }) {
    this.#clock = clock;
    this.#feed = feed;
    this.#log = log;
    db.on('commit', () => {
      this.#hasUnreadWrite = true;
    });
  }

  /**
   * Adds something that time changes. `nextDueAt()` resolves to a time or null, and is asked again
   * after each change row. `apply(now)` must be safe when two servers run it at once.
   */
  addJob(job) {
    this.#jobs.push(job);
  }

  /** Adds tidying that no reply depends on. It runs once a minute. */
  addChore(chore) {
    this.#chores.push(chore);
  }

  /** Whether a request must wait for `catchUp` to be answered rightly. */
  get isBehind() {
    return this.#hasUnreadWrite || this.#clock.now() >= this.#nextDueAt;
  }

  /** Resolves once every earlier write has been read and everything due has been applied. */
  catchUp() {
    if (this.#running) {
      // The round under way may have polled before the caller's write.
      const again = () => {
        this.#queued = null;
        return this.catchUp();
      };
      return (this.#queued ??= this.#running.then(again, again));
    }
    this.#running = this.#runRound().finally(() => {
      this.#running = null;
    });
    return this.#running;
  }

  /**
   * For replies that come from memory. While the database is locked, full or gone, a map that may miss
   * a released use or a lapse serves people better than no map.
   */
  async catchUpIfAble() {
    const patienceLeft = PATIENCE_MS - (performance.now() - (this.#tryingSince ?? performance.now()));
    if (patienceLeft <= 0) return;
    let timer;
    const impatience = new Promise((resolve) => (timer = setTimeout(resolve, patienceLeft)));
    await Promise.race([this.#tick(), impatience]);
    clearTimeout(timer);
  }

  async #runRound() {
    this.#tryingSince ??= performance.now();
    await this.#readAndApply();
    this.#tryingSince = null;
  }

  async #readAndApply() {
    await this.#readChanges();
    const now = this.#clock.now();
    if (now < this.#nextDueAt) return;
    for (const job of this.#jobs) {
      if (((await job.nextDueAt()) ?? Infinity) <= now) await job.apply(now);
    }
    await this.#readChanges({ recheckJobs: true });
  }

  async #readChanges({ recheckJobs = false } = {}) {
    const hadUnreadWrite = this.#hasUnreadWrite;
    this.#hasUnreadWrite = false;
    const previousDueAt = this.#nextDueAt;
    // Until this round ends, a request that follows the write must still wait.
    if (hadUnreadWrite) this.#nextDueAt = -Infinity;
    const hasNews = await this.#feed.poll();
    if (!hasNews && !recheckJobs) {
      this.#nextDueAt = previousDueAt;
      return;
    }
    this.#nextDueAt = -Infinity;
    const dueTimes = await Promise.all(this.#jobs.map((job) => job.nextDueAt()));
    this.#nextDueAt = Math.min(...dueTimes.map((time) => time ?? Infinity));
  }

  async #tick() {
    try {
      await this.catchUp();
      this.#isFailing = false;
    } catch (error) {
      if (!this.#isFailing) this.#log.error({ err: error }, 'Cannot keep up with the database');
      this.#isFailing = true;
    }
  }

  async #doChores() {
    for (const chore of this.#chores) {
      await chore(this.#clock.now()).catch((error) => this.#log.error({ err: error }, 'Tidying failed'));
    }
  }

  #tidy() {
    this.#tidying ??= this.#doChores().finally(() => {
      this.#tidying = null;
    });
  }

  async start() {
    await this.catchUp();
    this.#timers = [
      setInterval(() => this.#running || this.#tick(), POLL_MS),
      setInterval(() => this.#tidy(), CHORE_MS),
    ];
  }

  async stop() {
    this.#timers.forEach(clearInterval);
    await Promise.allSettled([this.#running, this.#queued, this.#tidying]);
  }
}
