import { sql } from 'kysely';
import { precompiled } from '../db/precompiled.js';
import { announceStart } from './announce.js';

// A lapse that is due may not have paused its offers yet.
const selectFirstUnannounced = precompiled((read, { startsAfter, now }) =>
  read
    .selectFrom('offers')
    .select(['id', 'cafeId', 'startsAt'])
    .where(
      sql`"announcedAt" is null and status = 'live' and "startsAt" > ${startsAfter}
      and "endsAt" > ${now} and "usesClaimed" < "totalUses"
      and (
        select "expiresAt" from cafes join subscriptions on "userId" = "ownerId"
        where cafes.id = offers."cafeId" and cafes.status = 'active'
      ) > ${now}`,
    )
    .orderBy('startsAt')
    .limit(1),
);

const EVER = Number.MIN_SAFE_INTEGER;

/**
 * The timekeeper's job of announcing scheduled offers. Every request waits for a job's `apply`, and the map
 * needs nothing from this one, so it works in the background. Only `settled` waits for it.
 */
export class ScheduledStarts {
  #context;
  #work = Promise.resolve();
  /** Offers that start by this time are being seen to already. */
  #busyUntil = EVER;
  #isStopped = false;

  constructor(context) {
    this.#context = context;
  }

  async nextDueAt() {
    return (await this.#findFirst(this.#busyUntil, this.#context.clock.now()))?.startsAt ?? null;
  }

  async apply(now) {
    this.#busyUntil = now;
    this.#work = this.#work
      .then(() => this.#announceDue(now))
      .catch((error) => this.#context.log.error({ err: error }, 'Cannot announce scheduled offers'))
      .finally(() => {
        if (this.#busyUntil === now) this.#busyUntil = EVER;
      });
  }

  settled() {
    return this.#work;
  }

  stop() {
    this.#isStopped = true;
    return this.#work;
  }

  async #findFirst(startsAfter, now) {
    const [first] = await selectFirstUnannounced(this.#context.db.read, { startsAfter, now });
    return first;
  }

  async #announceDue(now) {
    const { db } = this.#context;
    while (!this.#isStopped) {
      const due = await this.#findFirst(EVER, now);
      if (!due || due.startsAt > now) return;
      await announceStart({ db, clock: { now: () => now } }, due);
    }
  }
}
