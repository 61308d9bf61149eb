import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { releaseCodes, selectOpenCodes } from './release.js';

const NEXT_EXPIRY = sql`select min("expiresAt") as "dueAt" from codes where status = 'open'`;

/** The timekeeper's job of expiring codes. */
export const expiryJob = (db) => ({
  async nextDueAt() {
    const { rows } = await NEXT_EXPIRY.execute(db.read);
    return rows[0].dueAt;
  },

  async apply(now) {
    const batch = selectOpenCodes(db.read).where('expiresAt', '<=', now).orderBy('expiresAt');
    for (let codes = await batch.execute(); codes.length > 0; codes = await batch.execute()) {
      await db.write((tx) => releaseCodes(tx, codes, 'expired'));
      await yieldToRequests();
    }
  },
});
