import {
  gyroscopeIntervalMs,
  isGyroscopeOn,
  setGyroscopePresent,
  turn,
} from 'react-native-sensors';
import { now } from '../clock/clock';
import { hasGyroscope, watchGyroscope } from './gyroscope';

const HOUR_MS = 3600000;
const settle = () => jest.advanceTimersByTimeAsync(0);
const moveWallClock = ms => jest.setSystemTime(Date.now() + ms);
let stops;

function watch() {
  const listener = { onSample: jest.fn(), onUnavailable: jest.fn() };
  const start = now();
  const stop = watchGyroscope(listener);
  stops.push(stop);
  return { ...listener, stop, times: () => listener.onSample.mock.calls.map(([t]) => t - start) };
}

beforeEach(() => {
  jest.useFakeTimers();
  setGyroscopePresent(true);
  stops = [];
});
afterEach(() => stops.forEach(stop => stop()));

test('samples arrive on the monotonic clock, at 50 Hz even if a tenth short', async () => {
  const { onSample } = watch();
  await settle();
  turn(1, -7, 3);
  expect(onSample.mock.calls).toEqual([[now(), 1, -7, 3]]);
  expect(gyroscopeIntervalMs()).toBeGreaterThanOrEqual(5);
  expect((0.9 * 1000) / gyroscopeIntervalMs()).toBeGreaterThanOrEqual(50);
});

test('samples held up by a stall keep their true spacing', async () => {
  const { times } = watch();
  const wall = Date.now();
  await jest.advanceTimersByTimeAsync(2000);
  [20, 40, 61].forEach(ms => turn(0, 0, 0, wall + ms));
  expect(times()).toEqual([20, 40, 61]);
});

test.each([HOUR_MS, -HOUR_MS, 300, -300])(
  'setting the wall clock by %d ms moves no sample, even one on its way',
  async jumpMs => {
    const { times } = watch();
    await jest.advanceTimersByTimeAsync(20);
    turn(0, 0, 0);
    jest.advanceTimersByTime(20);
    const stampedBefore = Date.now();
    moveWallClock(jumpMs);
    turn(0, 0, 0, stampedBefore);
    jest.advanceTimersByTime(20);
    turn(0, 0, 0);
    expect(times()).toEqual([20, 40, 60]);
  },
);

test.each([1, -1])('a wall clock that drifts by %d ms a sample is followed', async driftMs => {
  const { times } = watch();
  await settle();
  for (let sample = 0; sample < 500; sample++) {
    jest.advanceTimersByTime(20);
    moveWallClock(driftMs);
    turn(0, 0, 0);
  }
  expect(Math.abs(times().at(-1) - 10000)).toBeLessThanOrEqual(2);
});

test('no stamp is in the future or before the one ahead of it', async () => {
  const { times } = watch();
  await jest.advanceTimersByTimeAsync(100);
  turn(0, 0, 0, Date.now() + 500);
  turn(0, 0, 0, Date.now() - 50);
  expect(times()).toEqual([100, 100]);
});

test('the sensor runs until its last watcher stops', async () => {
  const [first, second] = [watch(), watch()];
  await settle();
  first.stop();
  turn(0, 1, 0);
  expect([first.times(), second.times()]).toEqual([[], [0]]);
  second.stop();
  expect(isGyroscopeOn()).toBe(false);
});

test('stopping during the availability check leaves the sensor off', async () => {
  watch().stop();
  await settle();
  expect(isGyroscopeOn()).toBe(false);
});

test('stopping and watching again during the check gives each sample once', async () => {
  watch().stop();
  const { times, stop } = watch();
  await settle();
  turn(0, 1, 0);
  stop();
  expect([times(), isGyroscopeOn()]).toEqual([[0], false]);
});

test('a missing sensor is reported, and asking does not start one that is there', async () => {
  expect([await hasGyroscope(), isGyroscopeOn()]).toEqual([true, false]);
  setGyroscopePresent(false);
  const { onUnavailable } = watch();
  await settle();
  expect(await hasGyroscope()).toBe(false);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
