import { button, kill, launch, refuseWrites, screen, tap } from '../../../test/support/app';
import { createRoutine } from '../../../test/support/routines';

test('acceptance 1: a fresh install shows the empty state, and "Create routine" opens the editor', async () => {
  await launch();
  await tap('Practice');
  expect(screen.getByText('No routines yet')).toBeOnTheScreen();
  await tap('Create routine');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('a duplicate outlives its original, whose deletion asks first and can be retried', async () => {
  await launch();
  await createRoutine('3 x (0:30 swim, 0:15 rest)');
  await tap('Duplicate Legs', 'Delete Legs', 'Cancel');
  refuseWrites(true);
  await tap('Delete Legs', 'Delete routine');
  expect(screen.getAllByText('2:15')).toHaveLength(2);
  refuseWrites(false);
  await tap('Retry');
  await kill();
  await launch();
  await tap('Practice');
  expect(screen.getAllByText('2:15')).toHaveLength(1);
  expect(button('Start Legs copy')).toBeOnTheScreen();
});
