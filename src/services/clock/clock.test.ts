import { AppState } from 'react-native';
import { now } from './clock';

const [[, changeAppState]] = AppState.addEventListener.mock.calls;
const moveWallClock = ms => jest.setSystemTime(Date.now() + ms);

beforeEach(() => jest.useFakeTimers());

test('device sleep counts, once, whether it is read before or after the return', () => {
  const start = now();
  changeAppState('background');
  jest.advanceTimersByTime(5000);
  moveWallClock(35000);
  expect(now() - start).toBe(40000);
  changeAppState('active');
  expect(now() - start).toBe(40000);
});

test('setting the wall clock never moves time in the foreground, nor back in the background', () => {
  const start = now();
  moveWallClock(3600000);
  changeAppState('background');
  moveWallClock(-3600000);
  jest.advanceTimersByTime(1000);
  changeAppState('active');
  expect(now() - start).toBe(1000);
});
