import { MINUTE, SECOND } from '../../rules/time.js';
import { gather } from '../db/gather.js';
import { Rounds } from './Rounds.js';

const POLL_MS = 50;
const CHORE_MS = MINUTE;
const PATIENCE_MS = 2 * SECOND;

/** Keeps this process level with the database and the clock. */
export class Timekeeper {
  #db;
  #clock;
  #log;
  #jobs = [];
  #chores = [];
  #reading;
  #catchingUp = new Rounds(() => this.#runRound());
  /** Nothing is due before this. News only brings it forward: a round alone may put it off. */
  #nextDueAt = -Infinity;
  #isApplying = false;
  /** When the oldest round that has not succeeded began, in real time. */
  #tryingSince = null;
  #underWay = new Set();
  #timers = [];
  #isFailing = false;

  constructor({ db, clock, feed, log }) {
    this.#db = db;
    this.#clock = clock;
    this.#log = log;
    this.#reading = new Rounds(() => feed.poll(), { before: gather });
    feed.subscribe(() => this.#noteDueTimes());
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
    return this.#isApplying || this.#clock.now() >= this.#nextDueAt;
  }

  /** Resolves once every earlier write has been read and everything due has been applied. */
  catchUp() {
    return this.#catchingUp.next();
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

  /** A writer waits for this before it replies, so that the next request sees the write without waiting. */
  #readOwnWrite = () =>
    this.#reading.next().catch(() => {
      // The write stands, so it falls to the requests that follow to catch up.
      this.#nextDueAt = -Infinity;
    });

  async #runRound() {
    this.#tryingSince ??= performance.now();
    await this.#reading.next();
    if (this.isBehind) await this.#applyDue(this.#clock.now());
    this.#tryingSince = null;
  }

  /** After a failure the process stays behind, until a later round succeeds. */
  async #applyDue(now) {
    this.#isApplying = true;
    for (const job of this.#jobs) {
      if (((await job.nextDueAt()) ?? Infinity) <= now) await job.apply(now);
    }
    this.#nextDueAt = Infinity;
    await this.#noteDueTimes();
    // Another server may have done the work.
    await this.#reading.next();
    this.#isApplying = false;
  }

  async #noteDueTimes() {
    const dueTimes = await Promise.all(this.#jobs.map((job) => job.nextDueAt()));
    this.#nextDueAt = Math.min(this.#nextDueAt, ...dueTimes.map((time) => time ?? Infinity));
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

  /** Runs `task` at intervals, leaving out a turn while the last is under way. */
  #repeat(intervalMs, task) {
    let run = null;
    return setInterval(() => {
      if (this.#underWay.has(run)) return;
      run = task().finally(() => this.#underWay.delete(run));
      this.#underWay.add(run);
    }, intervalMs);
  }

  async start() {
    this.#db.afterCommit.add(this.#readOwnWrite);
    await this.catchUp();
    this.#timers = [
      this.#repeat(POLL_MS, () => this.#tick()),
      this.#repeat(CHORE_MS, () => this.#doChores()),
    ];
  }

  async stop() {
    this.#timers.forEach(clearInterval);
    this.#db.afterCommit.delete(this.#readOwnWrite);
    await Promise.all([this.#catchingUp.settled(), this.#reading.settled(), ...this.#underWay]);
  }
}
