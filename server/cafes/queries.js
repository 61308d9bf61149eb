export const findCafe = (connection, cafeId) =>
  connection.selectFrom('cafes').selectAll().where('id', '=', cafeId).executeTakeFirst();

export const findCafeOwnedBy = (connection, userId) =>
  connection.selectFrom('cafes').selectAll().where('ownerId', '=', userId).executeTakeFirst();
