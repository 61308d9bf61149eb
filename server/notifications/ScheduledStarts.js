import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { announceOffer } from './announce.js';

// Plain SQL, because it is asked after every change. A lapse that is due may not have paused its offers yet.
const firstUnannounced = (startsAfter, now) => sql`
  select id, "cafeId", "startsAt" from offers
  where "announcedAt" is null and status = 'live' and "startsAt" > ${startsAfter}
    and "endsAt" > ${now} and "usesClaimed" < "totalUses"
    and (
      select "expiresAt" from cafes join subscriptions on "userId" = "ownerId"
      where cafes.id = offers."cafeId" and cafes.status = 'active'
    ) > ${now}
  order by "startsAt" limit 1`;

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
    const { rows } = await firstUnannounced(startsAfter, now).execute(this.#context.db.read);
    return rows[0];
  }

  async #announceDue(now) {
    const { db } = this.#context;
    while (!this.#isStopped) {
      const due = await this.#findFirst(EVER, now);
      if (!due || due.startsAt > now) return;
      await db.write(async (tx) => {
        await db.locking(tx.selectFrom('cafes').select('id').where('id', '=', due.cafeId), 'cafes').execute();
        const offer = tx.selectFrom('offers').selectAll().where('id', '=', due.id);
        await announceOffer(tx, await db.locking(offer, 'offers').executeTakeFirstOrThrow(), now);
      });
      await yieldToRequests();
    }
  }
}
