import { precompiled } from '../db/precompiled.js';
import { IS_OPEN } from './queries.js';
import { releaseCodes, selectOpenCodes } from './release.js';

const selectNextExpiry = precompiled((read) =>
  read.selectFrom('codes').select('expiresAt').where(IS_OPEN).orderBy('expiresAt').limit(1),
);

/** The timekeeper's job of expiring codes. */
export const expiryJob = (db) => ({
  async nextDueAt() {
    const [next] = await selectNextExpiry(db.read);
    return next?.expiresAt ?? null;
  },

  async apply(now) {
    const batch = selectOpenCodes(db.read).where('expiresAt', '<=', now).orderBy('expiresAt');
    for (let codes = await batch.execute(); codes.length > 0; codes = await batch.execute()) {
      await db.write((tx) => releaseCodes(tx, codes, 'expired'));
    }
  },
});
