import type { Compilable, CompiledQuery } from 'kysely';

import type { Reader } from './database';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * Builds a busy query's SQL once instead of on every call. `build` receives placeholders, so it may
 * only pass its arguments on as values, never branch on them or compute with them.
 */
export function precompile<Args extends object, Row>(
  build: (db: Reader, args: Args) => Compilable<Row>,
): (db: Reader, args: Args) => Promise<Row[]> {
  const slots = new Proxy({}, { get: (_, name: string) => new Slot(name) }) as Args;
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();

  return async (db, args) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) byDialect.set(adapter, (query = build(db, slots).compile()));
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
