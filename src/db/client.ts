import { IOS_LIBRARY_PATH, openAsync, type DB } from '@op-engineering/op-sqlite';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { Platform } from 'react-native';
import { migrate, recreateTables } from './migrate';

export type Database = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete'
>;

const FILE = 'polo-timer.db';
// AppDelegate keeps this folder out of backups.
const LOCATION = Platform.OS === 'ios' ? { location: `${IOS_LIBRARY_PATH}/PoloTimer` } : {};

let connection: DB | null = null;
let queue: Promise<unknown> = Promise.resolve();

async function connect(): Promise<DB> {
  const sqlite = await openAsync({ name: FILE, ...LOCATION });
  try {
    await migrate(sqlite);
    await sqlite.execute('PRAGMA foreign_keys = ON');
    await sqlite.execute('PRAGMA journal_mode = WAL');
    return sqlite;
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
}

/** One job at a time: a statement would otherwise join another job's open transaction. */
function enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = queue.then(job);
  queue = result.catch(() => undefined);
  return result;
}

const connected = async (): Promise<DB> => (connection ??= await connect());

// drizzle's own op-sqlite driver does not work with op-sqlite 19.
const database = drizzle(async (sql, params, method) => {
  const sqlite = await connected();
  if (method === 'run') {
    await sqlite.execute(sql, params);
    return { rows: [] };
  }
  const { rawRows } = await sqlite.executeRaw(sql, params);
  return { rows: method === 'get' ? rawRows[0] : rawRows };
});

export const openDatabase = (): Promise<unknown> => enqueue(connected);

export const read = <Result>(job: (db: Database) => PromiseLike<Result>): Promise<Result> =>
  enqueue(async () => job(database));

/** Runs the job as one transaction. */
export const write = <Result>(job: (db: Database) => PromiseLike<Result>): Promise<Result> =>
  enqueue(() => database.transaction(async transaction => job(transaction)));

export const eraseDatabase = (): Promise<void> =>
  enqueue(async () => {
    const sqlite = await connected();
    await recreateTables(sqlite);
    // Dropped rows stay readable in free pages and in the log until these run.
    await sqlite.execute('VACUUM');
    await sqlite.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  });

export const closeDatabase = (): Promise<void> =>
  enqueue(async () => {
    await connection?.closeAsync();
    connection = null;
  });
