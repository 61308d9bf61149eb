import { randomUUID } from 'node:crypto';

export const newUserRow = ({ email, role = 'customer' }, now) => ({
  id: randomUUID(),
  email,
  role,
  notifyEnabled: 1,
  createdAt: now,
});

/** `email` must have passed through `emailField`. */
export async function findOrCreateUser(tx, email, now) {
  await tx
    .insertInto('users')
    .values(newUserRow({ email }, now))
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  return tx.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirstOrThrow();
}
