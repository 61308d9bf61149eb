/** Resolves to what `writeFact` stored under that name, or null. */
export async function readFact(read, name) {
  const fact = await read.selectFrom('facts').select('value').where('name', '=', name).executeTakeFirst();
  return fact ? JSON.parse(fact.value) : null;
}

export async function writeFact(tx, name, fact) {
  const value = JSON.stringify(fact);
  await tx
    .insertInto('facts')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** `readFact` for a fact that the transaction will rewrite: other writers of it wait until the commit. */
export async function lockFact(tx, name) {
  const { value } = await tx
    .insertInto('facts')
    .values({ name, value: 'null' })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return JSON.parse(value);
}
