import {
  button,
  choose,
  kill,
  launch,
  refuseWrites,
  screen,
  tap,
  type,
} from '../../../test/support/app';
import { storeAthletes, storedRecords, storeRecord } from '../../../test/support/times';

const CAP = 'Cap number (optional)';

async function open() {
  await launch();
  await tap('Times', 'Athletes');
}

async function openWithAna() {
  await storeAthletes('Ana', 'Bea');
  await storeRecord('ofAna');
  await storeRecord('ofBea', { athleteId: 'Bea' });
  await open();
}

test('an athlete is added from the empty state, edited, and still there after a restart', async () => {
  await open();
  expect(screen.getByText('Add athletes to log times.')).toBeOnTheScreen();
  await tap('Add athlete');
  await type('Name', "  Дмитрий   O'Neil ");
  await type(CAP, '٧');
  await tap('Save', "Edit Дмитрий O'Neil, cap 7");
  await type(CAP, '');
  await tap('Save');
  await kill();
  await open();
  expect(button("Дмитрий O'Neil")).toBeOnTheScreen();
});

test('each refusal shows at its field and follows the typing', async () => {
  await openWithAna();
  await tap('Add athlete');
  await type(CAP, '100');
  await tap('Save');
  expect(screen.getByText('Give the athlete a name.')).toBeOnTheScreen();
  expect(screen.getByText('A cap number is a whole number from 1 to 99.')).toBeOnTheScreen();
  await type('Name', 'ANA');
  await type(CAP, '');
  expect(screen.getByRole('alert')).toHaveTextContent(/Ana is already listed/);
  await type(CAP, '2');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('typed text is not dropped without a question', async () => {
  await open();
  await tap('Add athlete');
  await type('Name', 'Ana');
  await tap('Cancel', 'Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  await tap('Cancel', 'Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('kept records can still be viewed, and the athlete can come back', async () => {
  await openWithAna();
  await tap('Edit Ana', 'Delete athlete', 'Keep their records');
  expect(screen.getByText('Deleted, records kept')).toBeOnTheScreen();
  await tap('Ana');
  expect(button('1:05.3, 5 Jan 2027, best')).toBeOnTheScreen();
  await tap('Go back', 'Edit Ana');
  await choose('Back on the team', 'switch');
  await tap('Save');
  expect(screen.queryByText('Deleted, records kept')).toBeNull();
});

test('a failed save keeps the edits, and Retry saves them once', async () => {
  await open();
  await tap('Add athlete');
  await type('Name', 'Ana');
  refuseWrites(true);
  await tap('Save', 'Save');
  expect(screen.getByText('Could not save the athlete.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  refuseWrites(false);
  await tap('Retry');
  expect(screen.getAllByRole('button', { name: 'Ana' })).toHaveLength(1);
});

test('a failed delete loses nothing, and Retry deletes only that athlete’s records', async () => {
  await openWithAna();
  refuseWrites(true);
  await tap('Edit Ana', 'Delete athlete', 'Delete their records');
  expect(await storedRecords()).toHaveLength(2);
  refuseWrites(false);
  await tap('Retry');
  expect(screen.queryByText('Ana')).toBeNull();
  expect(await storedRecords()).toMatchObject([{ id: 'ofBea' }]);
});
