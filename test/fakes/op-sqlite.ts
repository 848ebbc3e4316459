// op-sqlite's own Node build: real SQLite, in a real file.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { open } from '../../node_modules/@op-engineering/op-sqlite/node/dist/index.js';

export const IOS_LIBRARY_PATH = '';

// A child process is told its parent's folder.
let folder = process.env.TEST_DATABASE_FOLDER ?? null;
let refusesWrites = false;

export const databaseFolder = () => (folder ??= mkdtempSync(path.join(tmpdir(), 'polo-timer-')));

export const databaseFile = () => path.join(databaseFolder(), 'polo-timer.db');

/** Close the database first. */
export function removeDatabase() {
  if (folder) rmSync(folder, { recursive: true });
  folder = null;
  refusesWrites = false;
}

/** As a full disk would. */
export function refuseDatabaseWrites(refuse) {
  refusesWrites = refuse;
}

export async function openAsync({ name }) {
  const database = open({ name, location: databaseFolder() });
  const execute = database.execute.bind(database);
  // The phone's build starts with them off.
  await execute('PRAGMA foreign_keys = OFF');
  return Object.assign(database, {
    closeAsync: async () => database.close(),
    async execute(sql, params) {
      if (refusesWrites && /^\s*(insert|update|delete|drop|create)/i.test(sql)) {
        throw new Error('database or disk is full');
      }
      return execute(sql, params);
    },
  });
}
