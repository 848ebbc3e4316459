import { routineProblems } from './validate';

const interval = (seconds, more = {}) => ({
  type: 'interval',
  label: '',
  kind: 'work',
  durationMs: seconds * 1000,
  repeats: 1,
  ...more,
});
const set = (items, more = {}) => ({
  type: 'set',
  repeats: 2,
  restBetweenMs: 0,
  changePerRoundMs: 0,
  items,
  ...more,
});
const fieldsAtFault = (items, name = 'Legs') => routineProblems({ name, items }).map(p => p.field);

test.each([
  ['the shortest and longest intervals', [interval(5, { repeats: 50 }), interval(3600)], []],
  ['exactly 4 h', [interval(3600, { repeats: 4 })], []],
  ['past 4 h', [interval(3600, { repeats: 4 }), interval(5)], ['total']],
  ['no intervals', [], ['items']],
  ['0 s, 4 s and 60:01', [0, 4, 3601].map(s => interval(s)), Array(3).fill('durationMs')],
  ['0 and 51 repeats', [0, 51].map(repeats => interval(5, { repeats })), ['repeats', 'repeats']],
  ['an empty set', [set([])], ['items']],
  ['three levels', [set([set([set([interval(5)])])])], ['items']],
  ['a 4 s rest between rounds', [set([interval(5)], { restBetweenMs: 4000 })], ['restBetweenMs']],
  ['a change that ends at 5 s', [set([interval(10)], { changePerRoundMs: -5000 })], []],
  [
    'a change past 60 min',
    [set([interval(3600)], { changePerRoundMs: 1000 })],
    ['changePerRoundMs'],
  ],
  [
    'two changes that only together go below 5 s',
    [set([set([interval(10)], { changePerRoundMs: -3000 })], { changePerRoundMs: -3000 })],
    ['changePerRoundMs'],
  ],
])('%s', (_, items, fields) => expect(fieldsAtFault(items)).toEqual(fields));

test('a name has 1 to 40 characters, not counting the spaces around it', () => {
  const faults = ['', '  ', 'n'.repeat(41), ` ${'🤽'.repeat(40)} `].map(name =>
    fieldsAtFault([interval(5)], name),
  );
  expect(faults).toEqual([['name'], ['name'], ['name'], []]);
});
