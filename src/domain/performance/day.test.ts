import { formatDay, parseDay } from './day';

const NOW = +new Date(2027, 2, 31, 18, 30, 15, 250);
const parse = text => parseDay(text, NOW, NOW);

test.each([
  '14 Feb 2027',
  '14 FEBRUARY 2027',
  'feb 14, 2027',
  '2027-02-14',
  '14.02.2027',
  '2/14/2027',
  '14/2/27',
  '14Feb27',
  '14 feb',
  '2/14',
  'Sunday, the 14th of February',
  '2027年2月14日',
  '١٤/٠٢/٢٠٢٧',
])('%s moves the day and keeps the time of day', text =>
  expect(parse(text)).toEqual({ value: +new Date(2027, 1, 14, 18, 30, 15, 250) }),
);

test.each([
  ['Today', '31 Mar 2027'],
  ['yesterday ', '30 Mar 2027'],
  ['3 Sept', '3 Sep 2026'],
  ['1/1', '1 Jan 2027'],
])('%j is %s', (text, day) => expect(formatDay(parse(text).value)).toBe(day));

test.each([
  ['', 'not a date'],
  ['14', 'not a date'],
  ['Feb 2027', 'not a date'],
  ['14 февраля 2027', 'not a date'],
  ['3 juillet 2026', 'not a date'],
  ['1/2', 'could be 1 Feb or 2 Jan'],
  ['30 Feb 2027', 'not a date'],
  ['14 Feb 1027', 'not a date'],
  ['1/2/2027', 'could be 1 Feb or 2 Jan'],
  ['1 Apr 2027', 'not come yet'],
])('%j is refused', (text, cause) => expect(parse(text).problem).toContain(cause));

test('an unchanged day stands, even after the phone’s clock was set back', () => {
  expect(parseDay('31 Mar 2027', NOW, +new Date(2026, 0, 1))).toEqual({ value: NOW });
});
