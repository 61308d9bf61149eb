import { Refusal } from '../../rules/refusals/index.js';
import { findCafeOwnedBy } from '../cafes/queries.js';
import { attachPhoto } from '../photos/store.js';
import { findLatestApplication } from './ownership.js';
import { newApplicationRow } from './rows.js';

/** Applying and reviewing both hold the applicant's row, so they take turns. */
export const lockApplicant = (db, tx, userId) =>
  db.locking(tx.selectFrom('users').select('id').where('id', '=', userId), 'users').executeTakeFirst();

export function submitApplication({ db, clock }, userId, form) {
  return db.write(async (tx) => {
    if (!(await lockApplicant(db, tx, userId))) throw new Refusal('signed_out');
    if (await findCafeOwnedBy(tx, userId)) throw new Refusal('already_owner');
    const latest = await findLatestApplication(tx, userId);
    if (latest?.status === 'pending') throw new Refusal('already_pending');
    await attachPhoto(tx, userId, form.cafeDraft.photoUrl, 'cafeDraft.photoUrl');
    // The newest must sort last, even where two servers' clocks differ.
    const createdAt = Math.max(clock.now(), (latest?.createdAt ?? 0) + 1);
    const application = newApplicationRow(form, userId, createdAt);
    await tx.insertInto('applications').values(application).execute();
    return application;
  });
}
