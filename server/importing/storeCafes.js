import { newUserRow } from '../accounts/users.js';
import { recordChange, recordChanges } from '../live/changes.js';
import { statementBatches } from './batches.js';
import { problemAt } from './problems.js';

// Past this, reloading the whole map costs a server less than reading each café.
const MAX_NAMED_CHANGES = 1000;

const ID_IN_USE = 'This id is in use, on an earlier line or in the database';

/** Resolves to each entry's user id. An account is created or made an owner; an admin stays one. */
async function storeOwners(tx, entries, now) {
  const emails = [...new Set(entries.map((entry) => entry.ownerEmail))];
  const users = await tx
    .insertInto('users')
    .values(emails.map((email) => newUserRow({ email, role: 'owner' }, now)))
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet((eb) => ({
        role: eb.case('users.role').when('admin').then('admin').else('owner').end(),
      })),
    )
    .returning(['email', 'id'])
    .execute();
  const idByEmail = new Map(users.map(({ email, id }) => [email, id]));
  return entries.map((entry) => idByEmail.get(entry.ownerEmail));
}

/** Resolves to the first row that a unique column kept out, if any. */
async function insertNew(tx, table, rows) {
  for (const batch of statementBatches(rows)) {
    const stored = await tx
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute();
    const storedIds = new Set(stored.map(({ id }) => id));
    // Deleting leaves nothing for the second of two rows with one id.
    if (stored.length < batch.length) return batch.find(({ id }) => !storedIds.delete(id));
  }
  return undefined;
}

async function explainCafeClash(tx, { where, cafe, ownerEmail }) {
  const namesake = await tx.selectFrom('cafes').select('id').where('id', '=', cafe.id).executeTakeFirst();
  if (namesake) return problemAt(where, ['id'], ID_IN_USE);
  const message = `${ownerEmail} has a café already, on an earlier line or in the database. An owner has one café`;
  return problemAt(where, ['ownerEmail'], message);
}

async function storeBatch(tx, entries, now) {
  const ownerIds = await storeOwners(tx, entries, now);

  const cafes = entries.map((entry, index) => ({ ...entry.cafe, ownerId: ownerIds[index] }));
  const refusedCafe = await insertNew(tx, 'cafes', cafes);
  if (refusedCafe) throw await explainCafeClash(tx, entries[cafes.indexOf(refusedCafe)]);

  await tx
    .insertInto('subscriptions')
    .values(entries.map(({ plan }, index) => ({ ...plan, userId: ownerIds[index] })))
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((eb) => ({
        active: eb.ref('excluded.active'),
        expiresAt: eb.ref('excluded.expiresAt'),
      })),
    )
    .execute();

  const offers = entries.flatMap((entry) => entry.offers);
  const refusedOffer = await insertNew(tx, 'offers', offers);
  if (refusedOffer) {
    const entry = entries.find(({ cafe }) => cafe.id === refusedOffer.cafeId);
    throw problemAt(entry.where, ['offers', entry.offers.indexOf(refusedOffer), 'id'], ID_IN_USE);
  }
  return cafes;
}

/** Stores lists of entries from `toCafeEntry`. It only adds: a café or an offer that exists is an error. */
export async function storeCafes(tx, entryLists, now) {
  const firstCafes = [];
  for await (const entries of entryLists) {
    for (const batch of statementBatches(entries)) {
      const cafes = await storeBatch(tx, batch, now);
      if (firstCafes.length <= MAX_NAMED_CHANGES) firstCafes.push(...cafes);
    }
  }
  if (firstCafes.length > MAX_NAMED_CHANGES) return recordChange(tx, 'catalogue');
  const changes = firstCafes.flatMap(({ id, ownerId }) => [
    { kind: 'cafe', subject: id },
    { kind: 'user', subject: ownerId },
  ]);
  return recordChanges(tx, changes);
}
