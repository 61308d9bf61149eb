import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND } from '../../rules/time.js';
import { subjectsOf } from '../live/changes.js';
import { CafeIndex } from './tree/CafeIndex.js';
import { Walk } from './Walk.js';

// Few enough that the requests which wait behind one batch do not notice.
const BATCH_SIZE = 100;
/** A reload of this many cafés is over before the change that asked for it counts as read. */
export const SMALL_CATALOGUE = 2 * BATCH_SIZE;
// Changed cafés lie anywhere, so each may have a leaf of its own to pack.
const CHANGES_BATCH_SIZE = 40;
// A clock that is put back by less than this needs no reload.
const KEEP_ENDED_FOR = HOUR;
const RETRY_MS = SECOND;

function byCafe(offers) {
  const groups = new Map();
  for (const offer of offers) {
    if (!groups.has(offer.cafeId)) groups.set(offer.cafeId, []);
    groups.get(offer.cafeId).push(offer);
  }
  return groups;
}

/** Keeps the index level with the database. */
export class Catalogue {
  index = new CafeIndex();
  #db;
  #clock;
  #log;
  /** Offers that ended by this time may be missing from the index. */
  #forgottenUntil = -Infinity;
  #lastStep = Promise.resolve();
  #backgroundWalk = null;
  #rewinding = null;

  constructor({ db, clock, log }) {
    this.#db = db;
    this.#clock = clock;
    this.#log = log;
  }

  /** Reads every café, a batch at a time. */
  async load() {
    const walk = this.#startWalk();
    while (await this.#takeStep(walk)) await nextTurn();
  }

  /** Takes in rows of the change feed. */
  async apply(changes) {
    if (changes.some(({ kind }) => kind === 'catalogue')) await this.#reloadInBackground();
    await this.#inBatches(subjectsOf(changes, 'cafe'), (ids) => this.#readCafes(ids));
    await this.#inBatches(subjectsOf(changes, 'offer'), (ids) => this.#readOffers(ids));
  }

  /** Whether the index holds every offer that is visible at `now`. */
  covers(now) {
    return !this.#rewinding && now >= this.#forgottenUntil;
  }

  /** Brings back the offers that had ended before the clock was put back. */
  rewind() {
    const readAgain = async () => {
      await this.load();
      this.#forgottenUntil = this.#clock.now() - KEEP_ENDED_FOR;
    };
    return (this.#rewinding ??= readAgain().finally(() => {
      this.#rewinding = null;
    }));
  }

  async close() {
    this.#backgroundWalk = null;
    await this.#lastStep;
  }

  /** Waits for the first steps only: a small catalogue is right at once, and a large one holds nobody up. */
  async #reloadInBackground() {
    const walk = this.#startWalk();
    let hasMore = true;
    for (let read = 0; hasMore && read < SMALL_CATALOGUE; read += BATCH_SIZE)
      hasMore = await this.#takeStep(walk);
    this.#backgroundWalk = hasMore ? walk : null;
    if (hasMore) this.#finishUnlessReplaced(walk);
  }

  async #finishUnlessReplaced(walk) {
    for (let hasMore = true; hasMore && walk === this.#backgroundWalk; await nextTurn()) {
      try {
        hasMore = await this.#takeStep(walk);
      } catch (error) {
        this.#log.error({ err: error }, 'Cannot read the cafés');
        await sleep(RETRY_MS, null, { ref: false });
      }
    }
  }

  /** Does the tree's pending work now, so that it cannot pile up for one unlucky request. */
  #settle() {
    this.index.rootAt(this.#clock.now());
  }

  #startWalk() {
    return new Walk(this.#activeCafes(), this.index);
  }

  /** Resolves to whether more is left. */
  #takeStep(walk) {
    return this.#inTurn(async () => {
      if (!walk.isListed) await walk.listNextPage();
      if (!walk.isListed) return true;
      const hasMore = await walk.readNext(BATCH_SIZE, (ids) => this.#readCafes(ids));
      if (!hasMore) this.index.removeCafesUpTo(walk.startVersion);
      this.#settle();
      return hasMore;
    });
  }

  /** One read at a time, so that an older row never replaces a newer one. */
  #inTurn(step) {
    const result = this.#lastStep.then(step);
    this.#lastStep = result.catch(() => {});
    return result;
  }

  async #inBatches(ids, read) {
    for (let start = 0; start < ids.length; start += CHANGES_BATCH_SIZE) {
      if (start > 0) await nextTurn();
      await this.#inTurn(() => read(ids.slice(start, start + CHANGES_BATCH_SIZE)));
      this.#settle();
    }
  }

  #activeCafes() {
    return this.#db.read.selectFrom('cafes').where('status', '=', 'active');
  }

  /** Returns the time up to which ended offers may be dropped. */
  #forgetEnded() {
    const until = this.#clock.now() - KEEP_ENDED_FOR;
    this.#forgottenUntil = Math.max(this.#forgottenUntil, until);
    return until;
  }

  async #readCafes(ids) {
    const cafes = await this.#activeCafes().selectAll().where('id', 'in', ids).execute();
    await this.#putCafes(cafes);
    const active = new Set(cafes.map(({ id }) => id));
    for (const id of ids) if (!active.has(id)) this.index.removeCafe(id);
  }

  async #putCafes(cafes) {
    if (cafes.length === 0) return;
    const ids = cafes.map(({ id }) => id);
    const offers = await this.#db.read
      .selectFrom('offers')
      .selectAll()
      .where('cafeId', 'in', ids)
      .where('endsAt', '>', this.#forgetEnded())
      .where('status', '=', 'live')
      .execute();
    const offersByCafe = byCafe(offers);
    for (const cafe of cafes) this.index.putCafe(cafe, offersByCafe.get(cafe.id) ?? []);
  }

  async #readOffers(ids) {
    const offers = await this.#db.read.selectFrom('offers').selectAll().where('id', 'in', ids).execute();
    const forgetUntil = this.#forgetEnded();
    for (const [cafeId, rows] of byCafe(offers)) this.index.putOffers(cafeId, rows, forgetUntil);
  }
}
