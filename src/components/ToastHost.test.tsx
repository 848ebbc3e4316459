import { act } from '@testing-library/react-native';
import { launch, screen, tap, wait } from '../../test/support/app';
import { showNotice } from '../services/notices/toast';

const shown = () => screen.queryAllByText('Saved', { includeHiddenElements: true }).length;

test('a notice shows once and expires on time, as a sheet opens and closes under it', async () => {
  await launch();
  await tap('Settings');
  act(() => showNotice('Saved'));
  await tap('Erase all data');
  await wait(1000);
  expect(shown()).toBe(1);
  await tap('Cancel');
  await wait(1000);
  expect(shown()).toBe(1);
  await wait(1000);
  expect(shown()).toBe(0);
});
