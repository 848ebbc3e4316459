import { formatCountdown, formatDuration, formatElapsed, formatSeconds } from './format';

test('a countdown from 10:00 shows 10:00 for a full second, and 0:00 only at zero', () => {
  const shown = [600000, 599001, 599000, 1, 0, -40].map(ms => formatCountdown(ms));
  expect(shown).toEqual(['10:00', '10:00', '9:59', '0:01', '0:00', '0:00']);
  expect(formatCountdown(59901, 'tenths')).toBe('1:00.0');
  expect([30000, 29001, 1, 0].map(formatSeconds)).toEqual(['30', '30', '1', '0']);
});

test('a stopwatch time rounds down', () => {
  expect(formatElapsed(65399)).toBe('1:05.3');
  expect(formatElapsed(65059, 'hundredths')).toBe('1:05.05');
  expect(formatElapsed(59999, 'seconds')).toBe('0:59');
});

test('a duration gains hours only past 60:00', () => {
  const shown = [75000, 3600000, 3600001, 14400000].map(formatDuration);
  expect(shown).toEqual(['1:15', '60:00', '1:00:01', '4:00:00']);
});
