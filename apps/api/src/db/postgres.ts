import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Database } from './database';
import type { Tables } from './tables';

// Counts, sums and totals arrive as text otherwise. None comes near 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its own query and is replaced; unheard, it would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const read = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    engine: 'postgres',
    read,
    write: (work) => read.transaction().execute(work),
    close: () => read.destroy(),
  };
}
