import { locking } from '../db/engines.js';

const cafeWithId = (connection, cafeId) =>
  connection.selectFrom('cafes').selectAll().where('id', '=', cafeId);

export const findCafe = (connection, cafeId) => cafeWithId(connection, cafeId).executeTakeFirst();

export const lockCafe = (tx, cafeId) => locking(tx, cafeWithId(tx, cafeId), 'cafes').executeTakeFirst();

export const findCafeOwnedBy = (connection, userId) =>
  connection.selectFrom('cafes').selectAll().where('ownerId', '=', userId).executeTakeFirst();
