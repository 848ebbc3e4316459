import { formatDuration } from '../../time/format';
import { HOUR, MINUTE, SECOND } from '../../time/units';
import { matchAt } from '../../text/characters';

type Meaning = { ms: number } | { doubt: string };
export type DurationReading = Meaning & { length: number };

const END = String.raw`(?:(?![a-z\u00df-\u024f\d])|(?=x ?\d))`;
const HOURS = '(?:hours?|hrs?|h)';
const MINUTES = '(?:minutes?|mins?|mn)';
const SECONDS = '(?:seconds?|secs?|s)';
const SECOND_MARK = `(?:"|'')`;
const AMOUNT = String.raw`(\d{1,6}(?:[.,]\d{1,3})?|\.\d{1,3})`;
// "5 s-curves" has no duration in it; "5s-sprint" and "5 sec-sprint" have.
const GAP = '(?:-| {0,3}(?![sh]-[a-z]))';
const AND = String.raw`\.? {0,3}(?:and |& )?`;
const ITEM_END = String.raw`(?=[ .]{0,9}(?:$|[,;)\]}]))`;

const sticky = (source: string): RegExp => new RegExp(source, 'y');
const amount = (text: string | undefined): number => Number(text?.replace(',', '.') ?? 0);

function timeOf(hours: number, minutes: number, seconds: number): Meaning {
  const ms = Math.round(hours * HOUR + minutes * MINUTE + seconds * SECOND);
  if (ms % SECOND !== 0) return { doubt: 'is not a whole number of seconds.' };
  if (seconds < 60 || hours + minutes === 0) return { ms };
  return { doubt: `has more than 59 seconds. Write ${formatDuration(ms)} if that is meant.` };
}

const minutesAndSeconds = ([, minutes, seconds]: string[]): Meaning =>
  timeOf(0, amount(minutes), amount(seconds));

function dotted(text: string): Meaning {
  const clock = text.replace(/[.,]/, ':');
  return {
    doubt: `could be ${clock} or ${amount(text)} minutes. Write ${clock} if that is meant.`,
  };
}

const eitherOr = (minutes: string, seconds: string, other: string): Meaning => ({
  doubt: `could be ${minutes}:${seconds.padStart(2, '0')} or ${other}. Write the time with a colon.`,
});

export const SHORTEST_SWIM = 25;
export const isDistance = (value: number): boolean => value > 0 && value % SHORTEST_SWIM === 0;

/** Tried in order. A form answers null when the text turns out to be something else. */
const FORMS: [RegExp, (match: string[], afterSendOff: boolean) => Meaning | null][] = [
  [
    sticky(String.raw`(\d{1,2}):([0-5]\d)(?::(\d\d)(?![.:]?\d)| ?${HOURS}${END})`),
    ([, hours, minutes, seconds]) => timeOf(amount(hours), amount(minutes), amount(seconds)),
  ],
  [
    sticky(
      String.raw`(\d{1,4})?:(\d{2,4}(?:\.\d{1,3})?)(?![:]?\d)(?: ?(?:${MINUTES}|${SECONDS}(?!-))${END})?`,
    ),
    minutesAndSeconds,
  ],
  [
    sticky(String.raw`\d{0,6}(?::\d{1,6}){1,3}`),
    () => ({ doubt: 'is unclear. Write it like 1:05.' }),
  ],
  [
    sticky(String.raw`\d{1,4}(?:[-/]| to )\d{1,4}${GAP}(?:${MINUTES}|${SECONDS})${END}`),
    () => ({ doubt: 'is not one duration. Write a single time, like 1:30.' }),
  ],
  [
    sticky(
      String.raw`(\d{0,2}[.,][0-5]\d)(?:${GAP}${MINUTES}${END}|(?![.,/-]\d| ?(?:%|k?m${END}|${SECONDS}${END}))${END})`,
    ),
    ([, text]) => dotted(text),
  ],
  [
    sticky(`${AMOUNT}${GAP}${HOURS}(?:${AND}(\\d{1,2})${GAP}${MINUTES}|(\\d\\d)m?)?${END}`),
    ([, hours, minutes, joined]) => timeOf(amount(hours), amount(minutes ?? joined), 0),
  ],
  [
    sticky(`(\\d{1,3})(?:${GAP}${MINUTES}${AND}|m)(\\d{1,3})${GAP}${SECONDS}${END}`),
    minutesAndSeconds,
  ],
  [sticky(`(\\d{1,2})(?: ?${MINUTES}|m)(\\d\\d)${END}`), minutesAndSeconds],
  [sticky(`(\\d{1,2}) ?${MINUTES} ([0-5]\\d)${ITEM_END}`), minutesAndSeconds],
  [
    sticky(`(\\d{1,2}) ?${MINUTES} ([0-5]\\d)(?= (?!x|on \\d))`),
    ([, minutes, seconds]) =>
      isDistance(amount(seconds)) ? null : eitherOr(minutes, seconds, `${minutes} min`),
  ],
  [
    sticky(`([1-5]?\\d) ?m ([0-5]?\\d) ?${SECONDS}${END}`),
    (match, afterSendOff) => {
      const [, minutes, seconds] = match;
      // No line or length in a pool is 1 m.
      if (afterSendOff || amount(minutes) <= 1) return minutesAndSeconds(match);
      return isDistance(amount(minutes))
        ? null
        : eitherOr(minutes, seconds, `${minutes} metres in ${seconds} s`);
    },
  ],
  [sticky(`(\\d{1,3})'(?: ?(\\d{1,2})${SECOND_MARK})`), minutesAndSeconds],
  [sticky(`(\\d{1,3})'(\\d\\d)s?${END}`), minutesAndSeconds],
  [sticky(`${AMOUNT}(?:${GAP}${MINUTES}|'(?!'))${END}`), minutesAndSeconds],
  [
    sticky(`${AMOUNT}(?:${GAP}${SECONDS}${END}|${SECOND_MARK})`),
    ([, seconds]) => timeOf(0, 0, amount(seconds)),
  ],
];

/** Reads the duration that starts at `at` in a line of plain characters, if one does. */
export function readDuration(
  plain: string,
  at: number,
  afterSendOff: boolean,
): DurationReading | null {
  for (const [pattern, read] of FORMS) {
    const match = matchAt(pattern, plain, at);
    const meaning = match && read(match, afterSendOff);
    if (match && meaning) return { ...meaning, length: match[0].length };
  }
  return null;
}
