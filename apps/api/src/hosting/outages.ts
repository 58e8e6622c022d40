import { ApiError } from '../errors';

const DISK_FULL = /^(SQLITE_FULL|ENOSPC|53100)$/;

// SQLite's own codes, a failed socket, and PostgreSQL's classes for connections, resources and shutdown.
const DATABASE_DOWN =
  /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)|08|53|57P0|40P01)/;

// node-postgres gives these no code.
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when|Client has encountered)/;

/** The reply for a failure of the storage, which passes and is nobody's fault. */
export function explainOutage({ code = '', message }: NodeJS.ErrnoException): ApiError | undefined {
  if (DISK_FULL.test(code)) {
    return new ApiError(
      503,
      'storage_full',
      'The server is out of space, so that was not saved. Try again later.',
    );
  }
  if (DATABASE_DOWN.test(code) || CONNECTION_LOST.test(message)) {
    return new ApiError(
      503,
      'database_down',
      'The server can’t reach its records right now. Try again soon.',
    );
  }
  return undefined;
}
