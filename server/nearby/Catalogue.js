import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND } from '../../rules/time.js';
import { CafeIndex } from './tree/CafeIndex.js';

// Few enough that the requests which wait behind one batch do not notice.
const BATCH_SIZE = 200;
// A clock that is put back by less than this needs no reload.
const KEEP_ENDED_FOR = HOUR;
const RETRY_MS = SECOND;

const subjectsOf = (changes, wanted) => [
  ...new Set(changes.filter(({ kind }) => kind === wanted).map(({ subject }) => subject)),
];

/** Keeps the index level with the database. */
export class Catalogue {
  index = new CafeIndex();
  #db;
  #clock;
  #log;
  /** Offers that ended by this time may be missing from the index. */
  #forgottenUntil = -Infinity;
  #lastStep = Promise.resolve();
  #reloads = 0;
  #rewinding = null;
  #isClosed = false;

  constructor({ db, clock, log }) {
    this.#db = db;
    this.#clock = clock;
    this.#log = log;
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
    return (this.#rewinding ??= this.#readAgainFromNow().finally(() => {
      this.#rewinding = null;
    }));
  }

  async #readAgainFromNow() {
    const earliest = this.#clock.now() - KEEP_ENDED_FOR;
    await this.reload();
    this.#forgottenUntil = Math.max(earliest, this.#clock.now() - KEEP_ENDED_FOR);
  }

  /** Reads every café again, a batch at a time, while the index goes on answering. */
  async reload() {
    const walk = this.#startWalk();
    while (await this.#readNextBatch(walk)) await nextTurn();
  }

  /** Waits for the first batch only: a small catalogue is right at once, and a large one holds nobody up. */
  async #reloadInBackground() {
    const walk = this.#startWalk();
    const thisReload = ++this.#reloads;
    const finish = async () => {
      for (let hasMore = true; hasMore && thisReload === this.#reloads; await nextTurn()) {
        hasMore = await this.#readNextBatch(walk).catch((error) => {
          this.#log.error({ err: error }, 'Cannot read the cafés');
          return sleep(RETRY_MS, true, { ref: false });
        });
      }
    };
    if (await this.#readNextBatch(walk)) finish();
  }

  close() {
    this.#isClosed = true;
    return this.#lastStep;
  }

  #startWalk() {
    return { lastId: '', unseen: new Set(this.index.cafeIds()) };
  }

  /** Resolves to whether more is left. */
  #readNextBatch(walk) {
    return this.#inTurn(async () => {
      if (this.#isClosed) return false;
      const query = this.#activeCafes().where('id', '>', walk.lastId).orderBy('id').limit(BATCH_SIZE);
      const cafes = await query.execute();
      await this.#putCafes(cafes);
      for (const { id } of cafes) walk.unseen.delete(id);
      walk.lastId = cafes.at(-1)?.id;
      if (cafes.length === BATCH_SIZE) return true;
      for (const id of walk.unseen) this.index.removeCafe(id);
      return false;
    });
  }

  /** One read at a time, so that an older row never replaces a newer one. */
  #inTurn(step) {
    const result = this.#lastStep.then(step);
    this.#lastStep = result.catch(() => {});
    return result;
  }

  async #inBatches(ids, read) {
    for (let start = 0; start < ids.length; start += BATCH_SIZE) {
      if (start > 0) await nextTurn();
      await this.#inTurn(() => read(ids.slice(start, start + BATCH_SIZE)));
    }
  }

  #activeCafes() {
    return this.#db.read.selectFrom('cafes').selectAll().where('status', '=', 'active');
  }

  #forgetEnded() {
    const until = this.#clock.now() - KEEP_ENDED_FOR;
    this.#forgottenUntil = Math.max(this.#forgottenUntil, until);
    return until;
  }

  async #readCafes(ids) {
    const cafes = await this.#activeCafes().where('id', 'in', ids).execute();
    await this.#putCafes(cafes);
    const active = new Set(cafes.map(({ id }) => id));
    for (const id of ids) if (!active.has(id)) this.index.removeCafe(id);
  }

  async #putCafes(cafes) {
    if (cafes.length === 0) return;
    const offersByCafe = new Map(cafes.map(({ id }) => [id, []]));
    const offers = await this.#db.read
      .selectFrom('offers')
      .selectAll()
      .where('cafeId', 'in', [...offersByCafe.keys()])
      .where('endsAt', '>', this.#forgetEnded())
      .where('status', '=', 'live')
      .execute();
    for (const offer of offers) offersByCafe.get(offer.cafeId).push(offer);
    for (const cafe of cafes) this.index.putCafe(cafe, offersByCafe.get(cafe.id));
  }

  async #readOffers(ids) {
    const offers = await this.#db.read.selectFrom('offers').selectAll().where('id', 'in', ids).execute();
    const forgetUntil = this.#forgetEnded();
    for (const offer of offers) this.index.putOffer(offer, forgetUntil);
  }
}
