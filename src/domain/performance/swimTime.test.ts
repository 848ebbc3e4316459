import fc from 'fast-check';
import { formatSplits, formatSwimTime, parseSplits, parseSwimTime } from './swimTime';

test.each([
  '1:05.3',
  '1:05,3',
  '65.3',
  '65,3',
  '01:05.30',
  ' 1 : 05.300 ',
  '1.05.3',
  '1.05,30',
  `1'05"3`,
  '1’05”3',
  `1'05''30`,
  `1'05.3"`,
  '65.3s',
  '1:05.3 s',
  '00:01:05.30',
  '1m05.3s',
  '1 Min 5.3 Sec',
  '１：０５．３',
  '١:٠٥٫٣',
  '१:०५.३',
])('%s is 65.3 seconds', text => expect(parseSwimTime(text)).toEqual({ value: 65_300 }));

test.each([
  ['45', 45_000],
  [':45', 45_000],
  ['2 min', 120_000],
  ['0.001', 1],
  ['59:59.999', 3_599_999],
])('%s is %i ms', (text, value) => expect(parseSwimTime(text)).toEqual({ value }));

test.each([
  [' ', 'Enter a time'],
  ['fast', 'not a time'],
  ['-5', 'not a time'],
  ['50 m', 'not a time'],
  ['1 05', 'not a time'],
  ['1e3', 'not a time'],
  ['1:05:30', 'could mean hours'],
  ['1:01:05.3', 'could mean hours'],
  ['1:5', '00 to 59'],
  ['1:60', '00 to 59'],
  ['1:05.3001', 'three decimals'],
  ['0', 'more than zero'],
  ['0:00.0', 'more than zero'],
  ['60:00', 'under 60 min'],
  ['3600', 'under 60 min'],
  ['9'.repeat(400), 'under 60 min'],
])('refusal %#: the cause is named', (text, cause) => {
  expect(parseSwimTime(text)).toEqual({ problem: expect.stringContaining(cause) });
});

test('a point typed for a colon is caught where the distance rules out seconds', () => {
  expect(parseSwimTime('1.05', 100).problem).toContain('type 1:05');
  expect(parseSwimTime('1.05', 5).value).toBe(1050);
  expect(parseSwimTime('11.05', 25).value).toBe(11_050);
});

test.each([
  '31.2, 48.9',
  '31,2 48,9',
  '31,2, 48,9,',
  '31.2,48.9',
  '0:31.2;\n\n48.90',
  '31.2 / 48.9',
  '31.2 - 48.9',
  '31.2 s, 48.9 sec',
])('%j is two splits', text =>
  expect(parseSplits(text, 65_300)).toEqual({ value: [31_200, 48_900] }),
);

test.each([
  ['31.2 x', 'Split 2: That is not a time'],
  ['31.2 30', 'Split 2 must be later'],
  ['1:05.3', 'Split 1 must be earlier'],
])('the splits %j are refused', (text, cause) => {
  expect(parseSplits(text, 65_300).problem).toContain(cause);
});

test('every time and split reads back to the millisecond', () => {
  const times = fc.uniqueArray(fc.integer({ min: 1, max: 3_599_999 }), { minLength: 1 });
  fc.assert(
    fc.property(times, all => {
      const splits = [...all].sort((a, b) => a - b);
      const finish = splits.pop();
      expect(parseSwimTime(formatSwimTime(finish), 1500).value).toBe(finish);
      expect(parseSplits(formatSplits(splits), finish).value).toEqual(splits);
    }),
    { seed: 6, numRuns: 300 },
  );
});
