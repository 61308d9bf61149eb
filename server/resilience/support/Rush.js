import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { eventually } from '../../testing/waiting.js';

const WORKERS = 8;
const CUSTOMERS = 40;
const OFFERS = 50;
const USES_EACH = 10;
const MAX_VISITS = CUSTOMERS * OFFERS * USES_EACH;

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Every offer's counters equal its codes. */
export async function assertCountersAddUp(db) {
  const { rows } = await sql`
    select id, "usesClaimed", "usesRedeemed" from offers
    where "usesRedeemed" != (select count(*) from codes where "offerId" = offers.id and status = 'redeemed')
      or "usesClaimed" != (
        select count(*) from codes where "offerId" = offers.id and status in ('open', 'redeemed')
      )`.execute(db.read);
  assert.deepEqual(rows, []);
}

/** Fails unless the database holds each of these [code id, status] pairs, or what can follow it. */
export async function assertKept(db, acknowledged) {
  const codes = await db.read.selectFrom('codes').select(['id', 'status']).execute();
  const stored = new Map(codes.map(({ id, status }) => [id, status]));
  const isKept = ([id, status]) => stored.get(id) === status || stored.get(id) === 'redeemed';
  assert.deepEqual(
    acknowledged.filter((entry) => !isKept(entry)),
    [],
  );
  await assertCountersAddUp(db);
}

/** Customers who claim as fast as they can, and a till that redeems each code. */
export class Rush {
  /** [code id, status] for each claim and redemption that a server said it had done. */
  acknowledged = [];
  #visits = 0;
  #isStopped = false;

  static async prepare({ addCafe, addOffer, addUser }) {
    const cafe = await addCafe();
    return Object.assign(new Rush(), {
      till: cafe.owner,
      offers: await times(OFFERS, () => addOffer(cafe, { totalUses: 10_000, perUserLimit: USES_EACH })),
      customers: await times(CUSTOMERS, () => addUser()),
    });
  }

  /** Resolves once `count` more claims and redemptions have been acknowledged. */
  progress(count) {
    const goal = this.acknowledged.length + count;
    return eventually(() => this.acknowledged.length >= goal);
  }

  /** Goes on until `stop`, or until the server fails. Resolves to the failing replies, if it gave any. */
  async run(server) {
    this.#isStopped = false;
    const failures = await times(WORKERS, () => this.#visitUntilFailure(server));
    return failures.filter(Boolean);
  }

  stop() {
    this.#isStopped = true;
  }

  async #visitUntilFailure(server) {
    while (!this.#isStopped && this.#visits < MAX_VISITS) {
      const reply = await this.#visit(server).catch((error) => {
        // This is how `fetch` says that the server is gone.
        if (!(error instanceof TypeError && error.cause)) throw error;
      });
      if (!reply || reply.status >= 500) return reply;
    }
  }

  /** Resolves to the last reply. */
  async #visit({ call }) {
    const visit = this.#visits++;
    const customer = this.customers[visit % CUSTOMERS];
    const offer = this.offers[Math.floor(visit / CUSTOMERS) % OFFERS];
    const claim = await call('POST', `/offers/${offer.id}/claim`, { as: customer });
    if (claim.status !== 201) return claim;
    const { id, value } = claim.body.code;
    this.acknowledged.push([id, 'open']);

    const redemption = await call('POST', '/codes/redeem', { as: this.till, body: { value } });
    if (redemption.status === 200) this.acknowledged.push([id, 'redeemed']);
    return redemption;
  }
}
