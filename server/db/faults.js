const DEADLOCK = '40P01';

/** The transaction lost a race for a lock, and may succeed if run again. */
export const isLockConflict = ({ code }) => code === DEADLOCK || /^SQLITE_BUSY/.test(code);

/** The database is full, busy or gone: nothing is wrong with the request. */
export function isDatabaseUnavailable(error) {
  return (
    isLockConflict(error) ||
    /^SQLITE_(FULL|IOERR|CANTOPEN|READONLY|CORRUPT|NOTADB)/.test(error.code) ||
    // PostgreSQL's classes for connections, resources, shutdown and I/O.
    /^(08|53|57|58)\w{3}$/.test(error.code) ||
    /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND)$/.test(error.code) ||
    // pg gives these no code.
    /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/.test(
      error.message,
    )
  );
}
