import { act } from '@testing-library/react-native';
import { button, launch, refuseWrites, screen, tap, wait } from '../../../test/support/app';
import { putRoutine } from '../../db/repositories/routines';
import { openPractice, startPractice } from '../../redux/slices/practice';

const WHEN = 'Tue 5 Jan 2027, 18:00';

async function openDuringPractice() {
  const items = [{ type: 'interval', label: 'Swim', kind: 'work', durationMs: 5000, repeats: 1 }];
  await putRoutine({ id: 'legs', name: 'Legs', items, createdAt: 0, updatedAt: 0 });
  const store = await launch();
  await act(() => store.dispatch(openPractice('legs')));
  act(() => store.dispatch(startPractice()));
  await tap('Times');
}

test('a practice is listed as soon as it ends, and opens its summary', async () => {
  await openDuringPractice();
  expect(screen.getByText(/Finish a practice/)).toBeOnTheScreen();
  await wait(5000);
  await wait();
  await tap(`Legs, ${WHEN}`);
  expect(screen.getByLabelText('Actual 0:05')).toBeOnTheScreen();
});

test('a practice outlives its routine, labelled "deleted routine"', async () => {
  await openDuringPractice();
  await wait(5000);
  await tap('Go back', 'Practice', 'Delete Legs', 'Delete routine', 'Go back', 'Times');
  await tap(`Legs (deleted routine), ${WHEN}`);
  expect(screen.getByText('Legs (deleted routine)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Planned 0:05')).toBeOnTheScreen();
});

test('a practice that ends while writes fail is listed after Retry', async () => {
  await openDuringPractice();
  refuseWrites(true);
  await wait(5000);
  expect(screen.getByText('Could not save the practice.')).toBeOnTheScreen();
  refuseWrites(false);
  await tap('Retry');
  expect(button(`Legs, ${WHEN}`)).toBeOnTheScreen();
});
