import fc from 'fast-check';
import { INTERVAL_KINDS } from '../routine';
import { starterRoutines } from '../starters';
import { routineProblems } from '../validate';
import { parseRoutine } from './parse';
import { printRoutine } from './print';

// Labels made of the reader's own vocabulary are the ones most likely to be misread.
const FRAGMENTS = [
  ...'rest|shot clock|work|(rest)|x|4 x|x3|×|on|the|@|minute|50|100m|6|5|1:30|:45|1.30'.split('|'),
  ...'s|min|30s|between rounds|minus|each round|rounds|of|for|pm|1.|a)|legs|é|🤽'.split('|'),
  ...' | | |,|;|(|)|[|]|"|“|”|\'|\\|-|.|:|*|#|\n|\r|\t|\u00a0|\u2028|\ufeff'.split('|'),
];
const anyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 6 }),
  fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 4 }).map(words => words.join(' ')),
  fc.string({ unit: 'binary' }),
);
const seconds = (min, max) => fc.integer({ min, max }).map(value => value * 1000);
const record = fields => fc.record(fields, { noNullPrototype: true });
const interval = record({
  type: fc.constant('interval'),
  label: anyText,
  kind: fc.constantFrom(...INTERVAL_KINDS),
  durationMs: fc.oneof(seconds(5, 120), seconds(5, 3600)),
  repeats: fc.constantFrom(1, 1, 2, 6, 25),
});
const setOf = item =>
  record({
    type: fc.constant('set'),
    repeats: fc.integer({ min: 1, max: 3 }),
    restBetweenMs: fc.oneof(fc.constant(0), seconds(5, 90)),
    changePerRoundMs: fc.oneof(fc.constant(0), seconds(-10, 70)),
    items: fc.array(item, { minLength: 1, maxLength: 2 }),
  });
const routines = record({
  name: anyText,
  items: fc.array(fc.oneof(interval, setOf(fc.oneof(interval, setOf(interval)))), {
    minLength: 1,
    maxLength: 3,
  }),
}).filter(routine => routineProblems(routine).length === 0);

test('any routine reads back the same, whatever its name and labels hold', () => {
  fc.assert(
    fc.property(routines, routine => {
      expect(parseRoutine(printRoutine(routine))).toEqual({ ok: true, routine });
    }),
    { seed: 4, numRuns: 1500 },
  );
});

test('any text is either a valid routine or refused at one of its lines', () => {
  const texts = fc
    .array(fc.constantFrom(...FRAGMENTS, ' 0:30 ', '2 x (', '\n'))
    .map(a => a.join(''));
  fc.assert(
    fc.property(texts, text => {
      const result = parseRoutine(text);
      if (result.ok) expect(routineProblems({ ...result.routine, name: 'Named' })).toEqual([]);
      else expect(result.line).toBeLessThanOrEqual(text.split(/[\n\r\u2028]/).length);
    }),
    { seed: 4, numRuns: 3000 },
  );
});

test('ordinary labels print as a coach would write them', () => {
  const text = [
    'Tuesday legs',
    '',
    '5:00 Warm-up',
    '3 x (',
    '  4 x 50 free on 0:50',
    '  0:28 Shot clock',
    '  1:00 Easy swim (rest)',
    '  0:30 "Pass, catch, shoot"',
    '), 1:00 between rounds, minus 5s each round',
  ].join('\n');
  expect(printRoutine(parseRoutine(text).routine)).toBe(text);
});

test('the starter routines are valid and print without quotes', () => {
  expect(starterRoutines()).toHaveLength(4);
  for (const { routine } of starterRoutines()) {
    expect(routineProblems(routine)).toEqual([]);
    expect(printRoutine(routine)).not.toContain('"');
  }
});
