/**
 * Has a write run on the database's write thread. It is for those that come in a rush or can be large: on the
 * map's thread they would hold it for SQLite's commits, or wait behind it at each round trip to PostgreSQL.
 *
 * `moduleUrl` must export the result as `name`. `write({ db, clock }, ...args)` takes and resolves to plain
 * data, and its clock stands at the time of the call. The result's `here` runs it on the caller's thread.
 */
export function apart(moduleUrl, name, write) {
  const run = ({ db, clock }, ...args) =>
    db.canWriteApart ? db.writeApart({ moduleUrl, name, args }, clock) : write({ db, clock }, ...args);
  return Object.assign(run, { here: write });
}
