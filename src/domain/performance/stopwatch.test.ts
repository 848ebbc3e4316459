import fc from 'fast-check';
import * as v from 'valibot';
import { HOUR } from '../time/units';
import { newStopwatch, stopwatchMachine, withAthletes } from './stopwatch';
import { storedStopwatchSchema } from './storedStopwatch';
import { formatSplits, formatSwimTime, parseSplits, parseSwimTime } from './swimTime';

const { advance, apply } = stopwatchMachine;

/** Starts at 0, then plays `[at, type, athleteId]` steps. */
const heat = (athletes, ...steps) =>
  [[0, 'start'], ...steps].reduce(
    (watch, [at, type, athleteId]) => apply(advance(watch, at), { type, athleteId }),
    withAthletes(newStopwatch(0, 'heat'), [...athletes]),
  );
const finishes = watch => watch.lanes.map(lane => lane.finishMs);

test('times round down to hundredths, and the last finish stops the clock', () => {
  const watch = heat(
    'ab',
    [31_209, 'split', 'a'],
    [65_349, 'finish', 'a'],
    [70_000, 'finish', 'b'],
  );
  expect(watch.lanes[0]).toEqual({ athleteId: 'a', splitsMs: [31_200], finishMs: 65_340 });
  expect(advance(watch, 90_000)).toMatchObject({ running: false, elapsedMs: 70_000 });
});

test('marks under a second apart are one touch of the wall', () => {
  const watch = heat(
    'ab',
    [30_000, 'split', 'a'],
    [30_900, 'split', 'a'],
    [60_000, 'split', 'a'],
    [60_400, 'finish', 'a'],
    [60_600, 'finish', 'a'],
  );
  expect(watch.lanes[0]).toMatchObject({ splitsMs: [30_000], finishMs: 60_400 });
});

test('a stop times a lone athlete, but not the one of several who gave up', () => {
  expect(finishes(heat('a', [5000, 'stop']))).toEqual([5000]);
  expect(finishes(heat('ab', [4000, 'finish', 'a'], [5000, 'stop']))).toEqual([4000, null]);
  expect(finishes(heat('ab', [5000, 'stop'], [9000, 'finish', 'b']))).toEqual([null, 5000]);
});

test('a start goes on from a stop, until someone has a time', () => {
  expect(heat('', [5000, 'stop'], [9000, 'start'], [10_000, 'stop']).elapsedMs).toBe(6000);
  const timed = heat('a', [5000, 'stop']);
  expect(apply(timed, { type: 'start' })).toBe(timed);
});

test('taking back a finish after all are in makes up the time that the clock stood', () => {
  const watch = heat(
    'ab',
    [20_000, 'finish', 'a'],
    [60_000, 'finish', 'b'],
    [63_000, 'unfinish', 'a'],
    [66_000, 'finish', 'a'],
  );
  expect(finishes(watch)).toEqual([66_000, 60_000]);
});

test('at 60 min it stops, keeps the finishes and gives no more', () => {
  const watch = heat('ab', [65_300, 'finish', 'a'], [2 * HOUR, 'finish', 'b']);
  expect(watch).toMatchObject({ running: false, elapsedMs: HOUR });
  expect(finishes(watch)).toEqual([65_300, null]);
});

test('whatever is tapped, the heat can be stored and each time is a valid record', () => {
  const step = fc.tuple(
    fc.oneof(fc.nat(20), fc.nat(3000), fc.nat(HOUR / 3)),
    fc.constantFrom('start', 'stop', 'split', 'split', 'finish', 'unfinish'),
    fc.constantFrom('a', 'b', 'nobody'),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('a', 'ab'),
      fc.array(step, { maxLength: 30, size: 'max' }),
      (athletes, steps) => {
        let at = 0;
        const watch = heat(
          athletes,
          ...steps.map(([gap, ...command]) => [(at += gap), ...command]),
        );
        expect({ ...v.parse(storedStopwatchSchema, { watch, savedAt: 0 }).watch, at }).toEqual(
          watch,
        );
        for (const { finishMs, splitsMs } of watch.lanes.filter(lane => lane.finishMs !== null)) {
          expect(parseSwimTime(formatSwimTime(finishMs))).toEqual({ value: finishMs });
          expect(parseSplits(formatSplits(splitsMs), finishMs)).toEqual({ value: splitsMs });
        }
      },
    ),
    { seed: 6, numRuns: 500 },
  );
});
