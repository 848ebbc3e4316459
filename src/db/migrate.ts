import type { DB } from '@op-engineering/op-sqlite';
import bundled from '../../drizzle/migrations';

export const MIGRATIONS: string[] = Object.values(bundled.migrations);

const STATEMENT_BREAK = '--> statement-breakpoint';

export type StorageFault = 'newer' | 'upgradeFailed' | 'unreadable';

export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    cause?: unknown,
  ) {
    super(cause instanceof Error ? cause.message : '');
  }
}

/** All or nothing. Foreign keys are off meanwhile: dropping a table would fire its cascades. */
async function alterTables(sqlite: DB, statements: string[]): Promise<void> {
  await sqlite.execute('PRAGMA foreign_keys = OFF');
  try {
    await sqlite.transaction(async transaction => {
      for (const statement of statements) await transaction.execute(statement);
    });
  } finally {
    await sqlite.execute('PRAGMA foreign_keys = ON');
  }
}

const statementsFrom = (version: number, migrations: string[]): string[] => [
  ...migrations.slice(version).flatMap(migration => migration.split(STATEMENT_BREAK)),
  `PRAGMA user_version = ${migrations.length}`,
];

/** `user_version` counts the migrations that the file has had. */
export async function migrate(sqlite: DB, migrations: string[] = MIGRATIONS): Promise<void> {
  const version = Number((await sqlite.executeRaw('PRAGMA user_version')).rawRows[0][0]);
  if (version > migrations.length) throw new StorageError('newer');
  if (version === migrations.length) return;
  await alterTables(sqlite, statementsFrom(version, migrations)).catch(cause => {
    throw new StorageError('upgradeFailed', cause);
  });
}

export async function recreateTables(sqlite: DB): Promise<void> {
  const { rawRows } = await sqlite.executeRaw(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  const drops = rawRows.map(([table]) => `DROP TABLE "${table}"`);
  await alterTables(sqlite, [...drops, ...statementsFrom(0, MIGRATIONS)]);
}
