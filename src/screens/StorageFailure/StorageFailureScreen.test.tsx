import { readFileSync, writeFileSync } from 'node:fs';
import { databaseFile } from '../../../test/fakes/op-sqlite';
import { button, kill, launch, screen, tap } from '../../../test/support/app';
import { createRoutine } from '../../../test/support/routines';
import { MIGRATIONS } from '../../db/migrate';

const RELEASED = MIGRATIONS.length;
const ADD_COLUMN = 'ALTER TABLE routines ADD note text';

let whole;

beforeEach(async () => {
  await launch();
  await createRoutine('2 x 0:30 swim');
  await kill();
  whole = readFileSync(databaseFile());
});

afterEach(() => {
  MIGRATIONS.length = RELEASED;
});

async function expectRefusal(title) {
  const before = readFileSync(databaseFile());
  await launch();
  await tap('Try again');
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(/Nothing has been erased/)).toBeOnTheScreen();
  expect(readFileSync(databaseFile()).equals(before)).toBe(true);
}

async function expectRecovery() {
  await tap('Try again', 'Practice', 'Edit Legs');
  expect(button('swim, 2 × 0:30')).toBeOnTheScreen();
}

test('a database from a newer version is left for that version to open', async () => {
  MIGRATIONS.push(ADD_COLUMN);
  await launch();
  await kill();
  MIGRATIONS.pop();
  await expectRefusal('Your data is from a newer version');
  MIGRATIONS.push(ADD_COLUMN);
  await expectRecovery();
});

test('a migration that fails halfway is undone, with those before it', async () => {
  MIGRATIONS.push(ADD_COLUMN, 'DROP TABLE intervals;--> statement-breakpoint\nDROP TABLE missing;');
  await expectRefusal('Your data could not be upgraded');
  MIGRATIONS.pop();
  await expectRecovery();
});

test.each([
  ['overwritten', () => Buffer.alloc(whole.length, 'not a database')],
  ['cut short', () => whole.subarray(0, whole.length / 2)],
  ['damaged inside', () => Buffer.from(whole).fill(0xff, 8192, whole.length - 8192)],
])('a file that is %s is reported and left as it is', async (_, damage) => {
  writeFileSync(databaseFile(), damage());
  await expectRefusal('Your data could not be opened');
});
