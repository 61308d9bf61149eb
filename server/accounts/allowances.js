import { hashSecret } from './sessions.js';

/** One subject's uses of a limit, held until the transaction ends. */
class Allowance {
  #tx;
  #limit;
  #keyHash;
  #usedAt;

  constructor(tx, limit, keyHash, usedAt) {
    this.#tx = tx;
    this.#limit = limit;
    this.#keyHash = keyHash;
    this.#usedAt = usedAt;
  }

  get isSpent() {
    return this.#usedAt.length >= this.#limit.max;
  }

  use(now) {
    return this.#save([...this.#usedAt, now]);
  }

  /** Takes back the use that was made at `time`. */
  refund(time) {
    const position = this.#usedAt.indexOf(time);
    return this.#save(this.#usedAt.filter((_, index) => index !== position));
  }

  #save(usedAt) {
    return this.#tx
      .updateTable('allowances')
      .set({ usedAt: JSON.stringify(usedAt), expiresAt: Math.max(0, ...usedAt) + this.#limit.per })
      .where('keyHash', '=', this.#keyHash)
      .execute();
  }
}

/**
 * `limit` is { name, max, per }: at most `max` uses in any `per` milliseconds. The upsert locks the
 * subject's row, so the count is exact among requests and servers.
 */
export async function lockAllowance(tx, limit, subject, now) {
  const keyHash = hashSecret(`${limit.name} ${subject}`);
  const row = await tx
    .insertInto('allowances')
    .values({ keyHash, usedAt: '[]', expiresAt: now })
    .onConflict((conflict) => conflict.column('keyHash').doUpdateSet({ keyHash }))
    .returning('usedAt')
    .executeTakeFirstOrThrow();
  const usedAt = JSON.parse(row.usedAt).filter((time) => time > now - limit.per);
  return new Allowance(tx, limit, keyHash, usedAt);
}

/** `db.write` for work that must be counted even when it is refused: it returns its `Refusal`, to commit first. */
export async function writeThenRefuse(db, work) {
  const outcome = await db.write(work);
  if (outcome instanceof Error) throw outcome;
  return outcome;
}
