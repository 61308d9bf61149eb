import { sql } from 'kysely';
import { belongsTo, pointsTo, primaryKey, required } from './columns.js';

async function createCodeTable(schema) {
  await schema
    .createTable('codes')
    .addColumn('id', 'text', primaryKey)
    .addColumn('offerId', 'text', belongsTo('offers.id'))
    // A deleted account's codes lose their user and value, and stay in the café's figures.
    .addColumn('userId', 'text', pointsTo('users.id', 'set null'))
    .addColumn('value', 'text')
    .addColumn('status', 'text', required)
    // The offer's terms as they were when it was claimed.
    .addColumn('title', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('originalPrice', 'integer')
    .addColumn('dealPrice', 'integer')
    .addColumn('giftText', 'text')
    .addColumn('perUserLimit', 'integer', (column) => column.notNull().defaultTo(1))
    // Which of the user's uses of the offer this is. Being unique and within the limit, it holds the limit.
    .addColumn('useNumber', 'integer', (column) => column.notNull().defaultTo(1))
    // Counts the user's claims, so that "newest" is exact even within one millisecond.
    .addColumn('claimNumber', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('redeemedAt', 'bigint')
    .addColumn('redeemedBy', 'text', pointsTo('users.id', 'set null'))
    .addCheckConstraint('codes_status', sql`status in ('open', 'redeemed', 'expired', 'cancelled')`)
    .addCheckConstraint('codes_within_limit', sql`"useNumber" between 1 and "perUserLimit"`)
    .execute();
}

async function createCodeIndexes(schema) {
  const index = (name, columns) => schema.createIndex(name).on('codes').columns(columns);
  const isOpen = sql`status = 'open'`;
  const indexes = [
    index('codes_open_value', ['value']).unique().where(isOpen),
    index('codes_one_open', ['offerId', 'userId']).unique().where(isOpen),
    index('codes_each_use_once', ['userId', 'offerId', 'useNumber'])
      .unique()
      .where(sql`status in ('open', 'redeemed')`),
    index('codes_to_expire', ['expiresAt']).where(isOpen),
    index('codes_by_value', ['value']),
    index('codes_by_user', ['userId', 'claimNumber']),
    // Holds all that the reports read.
    index('codes_by_offer', ['offerId', 'createdAt', 'status', 'redeemedAt']),
    index('codes_by_redeemer', ['redeemedBy']).where(sql`"redeemedBy" is not null`),
  ];
  for (const each of indexes) await each.execute();
}

async function createFollowerTables(schema) {
  await schema
    .createTable('favourites')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('cafeId', 'text', belongsTo('cafes.id'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('favourites_key', ['userId', 'cafeId'])
    .execute();
  await schema.createIndex('favourites_by_cafe').on('favourites').columns(['cafeId', 'userId']).execute();

  // Kept for a day. With foreign keys, one follower deleting their account could fail a café's publish.
  await schema
    .createTable('pushes')
    .addColumn('userId', 'text', required)
    .addColumn('cafeId', 'text', required)
    .addColumn('offerId', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('pushes_key', ['userId', 'offerId'])
    .execute();
  await schema.createIndex('pushes_by_age').on('pushes').column('createdAt').execute();
}

export async function createCodes({ schema }) {
  await createCodeTable(schema);
  await createCodeIndexes(schema);
  await createFollowerTables(schema);
}
