import { sql } from 'kysely';
import { belongsTo, pointsTo, primaryKey, required } from './columns.js';

async function createCafeTable(schema) {
  await schema
    .createTable('cafes')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', (column) => pointsTo('users.id', 'set null')(column).unique())
    .addColumn('name', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('phone', 'text', required)
    .addColumn('paymentOptions', 'text', required)
    .addColumn('hours', 'text')
    .addColumn('photoUrl', 'text')
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addCheckConstraint('cafes_status', sql`status in ('active', 'suspended')`)
    .execute();
}

async function createOfferTable(schema) {
  await schema
    .createTable('offers')
    .addColumn('id', 'text', primaryKey)
    .addColumn('cafeId', 'text', belongsTo('cafes.id'))
    .addColumn('title', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('originalPrice', 'integer')
    .addColumn('dealPrice', 'integer')
    .addColumn('giftText', 'text')
    .addColumn('totalUses', 'integer', required)
    .addColumn('usesClaimed', 'integer', required)
    .addColumn('usesRedeemed', 'integer', required)
    .addColumn('perUserLimit', 'integer', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('status', 'text', required)
    // Set when it first becomes visible, so that followers hear of it once.
    .addColumn('announcedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addCheckConstraint('offers_status', sql`status in ('draft', 'live', 'paused', 'ended', 'sold_out')`)
    .addCheckConstraint(
      'offers_uses',
      sql`0 <= "usesRedeemed" and "usesRedeemed" <= "usesClaimed" and "usesClaimed" <= "totalUses"`,
    )
    .execute();
  await schema.createIndex('offers_by_cafe').on('offers').columns(['cafeId', 'endsAt']).execute();
  await schema
    .createIndex('offers_to_announce')
    .on('offers')
    .column('startsAt')
    .where(sql`"announcedAt" is null and status = 'live'`)
    .execute();
}

async function createSubscriptionTable(schema) {
  await schema
    .createTable('subscriptions')
    .addColumn('userId', 'text', (column) => belongsTo('users.id')(column).primaryKey())
    .addColumn('active', 'integer', required)
    .addColumn('productId', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('subscriptions_to_lapse')
    .on('subscriptions')
    .columns(['active', 'expiresAt'])
    .execute();
}

async function createApplicationTable(schema) {
  await schema
    .createTable('applications')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('cafeDraft', 'text', required)
    .addColumn('taxNumber', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('rejectReason', 'text')
    .addColumn('reviewedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addCheckConstraint('applications_status', sql`status in ('pending', 'approved', 'rejected')`)
    .execute();
  await schema
    .createIndex('applications_by_user')
    .on('applications')
    .columns(['userId', 'createdAt'])
    .execute();
  await schema
    .createIndex('applications_to_review')
    .on('applications')
    .columns(['status', 'createdAt'])
    .execute();
  await schema.createIndex('applications_by_tax_number').on('applications').column('taxNumber').execute();
  await schema
    .createIndex('applications_one_pending')
    .on('applications')
    .column('userId')
    .unique()
    .where(sql`status = 'pending'`)
    .execute();
}

async function createPhotoTable(schema, engine) {
  const bytes = engine === 'postgres' ? 'bytea' : 'blob';
  await schema
    .createTable('photos')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('inUse', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('thumbnail', bytes, required)
    .addColumn('large', bytes, required)
    .execute();
  await schema.createIndex('photos_by_user').on('photos').column('userId').execute();
  await schema.createIndex('photos_to_tidy').on('photos').columns(['inUse', 'createdAt']).execute();
}

export async function createCafes({ schema }, engine) {
  await createCafeTable(schema);
  await createOfferTable(schema);
  await createSubscriptionTable(schema);
  await createApplicationTable(schema);
  await createPhotoTable(schema, engine);
}
