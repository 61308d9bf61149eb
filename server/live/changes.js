import { sql } from 'kysely';
import { engineOf } from '../db/engines.js';
import { precompiled } from '../db/precompiled.js';

/**
 * Tells every server, this one too, that something changed. Call it inside the write's transaction.
 *
 * | kind      | subject  | means                                        |
 * | --------- | -------- | -------------------------------------------- |
 * | offer     | offer id | that offer changed                           |
 * | cafe      | café id  | that café, or any of its offers, changed     |
 * | catalogue |          | many cafés changed                           |
 * | map       |          | streets and places changed                   |
 * | user      | user id  | their codes, sessions or account changed     |
 * | push      | offer id | that offer's followers were notified         |
 */
export function recordChange(tx, kind, subject = null) {
  return recordChanges(tx, [{ kind, subject }]);
}

// The rows travel as one JSON list, so that one statement serves any number of them.
const insertChanges = precompiled((tx, { list, writtenAt }) => {
  const items = engineOf(tx) === 'postgres' ? sql`json_array_elements(${list})` : sql`json_each(${list})`;
  return tx
    .insertInto('changes')
    .columns(['kind', 'subject', 'writtenAt'])
    .expression(sql`select value ->> 'kind', value ->> 'subject', ${writtenAt} from ${items}`);
});

export async function recordChanges(tx, changes) {
  // Real time, not the rules' clock: it only decides when the row is pruned.
  if (changes.length > 0) await insertChanges(tx, { list: JSON.stringify(changes), writtenAt: Date.now() });
}

/** The subjects of one kind of change, each once. */
export const subjectsOf = (changes, wanted) => [
  ...new Set(changes.filter(({ kind }) => kind === wanted).map(({ subject }) => subject)),
];

const selectChangesAfter = precompiled((read, { id }) =>
  read.selectFrom('changes').select(['id', 'kind', 'subject']).where('id', '>', id).orderBy('id'),
);

/** SQLite has one writer at a time, so ids appear in order. */
const sqliteReader = {
  async start(read) {
    const { last } = await read
      .selectFrom('changes')
      .select(sql`coalesce(max(id), 0)`.as('last'))
      .executeTakeFirst();
    return last;
  },
  async since(read, cursor) {
    const rows = await selectChangesAfter(read, { id: cursor });
    return { changes: rows, cursor: rows.at(-1)?.id ?? cursor };
  },
};

/** PostgreSQL commits ids out of order, so the cursor is a snapshot: new rows are those that it could not see. */
const postgresReader = {
  async start(read) {
    const { rows } = await sql`select pg_current_snapshot()::text as snapshot`.execute(read);
    return rows[0].snapshot;
  },
  async since(read, cursor) {
    const { rows } = await sql`
      select pg_current_snapshot()::text as snapshot, (
        select coalesce(json_agg(json_build_object('kind', kind, 'subject', subject) order by id), '[]')
        from changes
        where txid >= pg_snapshot_xmin(${cursor}::pg_snapshot)
          and not pg_visible_in_snapshot(txid, ${cursor}::pg_snapshot)
      ) as changes`.execute(read);
    return { changes: rows[0].changes, cursor: rows[0].snapshot };
  },
};

export const changeReaderFor = (engine) => (engine === 'postgres' ? postgresReader : sqliteReader);
