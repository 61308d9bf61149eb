import { Refusal } from '../../rules/refusals/index.js';
import { findCafeOwnedBy } from '../cafes/queries.js';
import { newCafeRow } from '../cafes/rows.js';
import { locking } from '../db/engines.js';
import { recordChange } from '../live/changes.js';
import { toApplication } from './rows.js';

const QUEUE_LIMIT = 200;

const sameTaxNumberElsewhere = ({ selectFrom }) =>
  selectFrom('applications as other')
    .select('other.id')
    .whereRef('other.taxNumber', '=', 'applications.taxNumber')
    .whereRef('other.userId', '!=', 'applications.userId')
    .where('other.status', '!=', 'rejected');

/** The longest waiting first. */
export async function listPending({ db }) {
  const rows = await db.read
    .selectFrom('applications')
    .innerJoin('users', 'users.id', 'applications.userId')
    .selectAll('applications')
    .select(['users.email', (select) => select.exists(sameTaxNumberElsewhere).as('taxNumberInUse')])
    .where('applications.status', '=', 'pending')
    .orderBy('applications.createdAt')
    .limit(QUEUE_LIMIT)
    .execute();
  return rows.map((row) => ({
    ...toApplication(row),
    email: row.email,
    taxNumberInUse: Boolean(row.taxNumberInUse),
  }));
}

/** Of two reviewers who decide at once, the second is refused. */
async function decide({ clock }, tx, id, verdict) {
  const applicant = tx
    .selectFrom('users')
    .innerJoin('applications', 'applications.userId', 'users.id')
    .select('users.id')
    .where('applications.id', '=', id);
  if (!(await locking(tx, applicant, 'users').executeTakeFirst())) throw new Refusal('not_found');
  const application = await tx
    .updateTable('applications')
    .set({ ...verdict, reviewedAt: clock.now() })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
  if (!application) throw new Refusal('already_reviewed');
  await recordChange(tx, 'user', application.userId);
  return application;
}

async function openCafe(tx, { userId, cafeDraft, reviewedAt }) {
  // An import may have given them one since they applied.
  if (await findCafeOwnedBy(tx, userId)) throw new Refusal('already_owner');
  const cafe = newCafeRow(JSON.parse(cafeDraft), userId, reviewedAt);
  await tx.insertInto('cafes').values(cafe).execute();
  // An admin stays one: it is the café that makes an owner.
  await tx
    .updateTable('users')
    .set({ role: 'owner' })
    .where('id', '=', userId)
    .where('role', '=', 'customer')
    .execute();
  await recordChange(tx, 'cafe', cafe.id);
}

export function approveApplication(context, id) {
  return context.db.write(async (tx) => {
    const application = await decide(context, tx, id, { status: 'approved' });
    await openCafe(tx, application);
    return application;
  });
}

export function rejectApplication(context, id, rejectReason) {
  return context.db.write((tx) => decide(context, tx, id, { status: 'rejected', rejectReason }));
}
