import { Refusal } from '../../rules/refusals/index.js';
import { lockUser } from '../accounts/users.js';
import { findCafeOwnedBy } from '../cafes/queries.js';
import { attachPhoto } from '../photos/store.js';
import { findLatestApplication } from './ownership.js';
import { newApplicationRow } from './rows.js';

export function submitApplication({ db, clock }, userId, form) {
  return db.write(async (tx) => {
    // A review holds the same row, so the two take turns.
    await lockUser(tx, userId);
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
