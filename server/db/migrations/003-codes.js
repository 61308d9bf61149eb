import { sql } from 'kysely';
import { belongsTo, pointsTo, primaryKey, required } from './columns.js';

export async function createCodes({ schema }) {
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
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('redeemedAt', 'bigint')
    .addColumn('redeemedBy', 'text', pointsTo('users.id', 'set null'))
    .addCheckConstraint('codes_status', sql`status in ('open', 'redeemed', 'expired', 'cancelled')`)
    .execute();

  await schema
    .createTable('favourites')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('cafeId', 'text', belongsTo('cafes.id'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('favourites_key', ['userId', 'cafeId'])
    .execute();
}
