import { SelectQueryNode } from 'kysely';
import { engineOf } from './engines.js';

/** Stands in a compiled query for a value that comes later. */
class Blank {
  constructor(name) {
    this.name = name;
  }
}

const BLANKS = new Proxy({}, { get: (_, name) => new Blank(name) });

/**
 * For the queries that run most: building and compiling one takes longer than SQLite takes to run it.
 * `build(connection, values)` is called once for each engine, with blanks for the values, so it must only
 * pass them on. Returns `run(connection, values)`, which resolves to a select's rows, or to
 * { numAffectedRows } for any other statement.
 */
export function precompiled(build) {
  const compiledFor = {};
  return async (connection, values) => {
    const query = (compiledFor[engineOf(connection)] ??= build(connection, BLANKS).compile());
    const parameters = query.parameters.map((value) => (value instanceof Blank ? values[value.name] : value));
    const result = await connection.executeQuery({ ...query, parameters });
    return SelectQueryNode.is(query.query) ? result.rows : result;
  };
}
