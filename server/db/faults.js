const DEADLOCK = '40P01';

const UNAVAILABLE_CODES = [
  /^SQLITE_(FULL|IOERR|CANTOPEN|READONLY|CORRUPT|NOTADB)/,
  // PostgreSQL's classes for connections, sign-in, a missing database, resources, shutdown and I/O.
  /^(08|28|3D|53|57|58)\w{3}$/,
  // A standby after a failover, and a transaction that the server gave up on.
  /^(25006|25P03)$/,
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/,
];

// pg gives these no code.
const UNAVAILABLE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

/** The transaction lost a race for a lock, and may succeed if run again. */
export const isLockConflict = ({ code }) => code === DEADLOCK || /^SQLITE_BUSY/.test(code);

/** The database is full, busy or gone: nothing is wrong with the request. */
export const isDatabaseUnavailable = (error) =>
  isLockConflict(error) ||
  UNAVAILABLE_CODES.some((pattern) => pattern.test(error.code)) ||
  UNAVAILABLE_MESSAGES.test(error.message);
