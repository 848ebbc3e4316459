import dayjs, { type Dayjs } from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { plainText, type Parsed } from '../text/typed';

dayjs.extend(customParseFormat);

/** An earlier year is a slip of the thumb. */
const FIRST_YEAR = 1950;
const SHOWN = 'D MMM YYYY';
const DAY_AND_MONTH = ['D MMM', 'D MMMM', 'MMM D', 'MMMM D', 'D M', 'M D'];
const WITH_YEAR = [
  ...DAY_AND_MONTH.flatMap(form => [`${form} YYYY`, `${form} YY`]),
  'YYYY M D',
  'YYYY MMM D',
];
const DAYS_AGO = ['today', 'yesterday'];
const FILLER = /^(?:st|nd|rd|th|of|the|[年月日년월일]|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;

export const formatDay = (wallMs: number): string => dayjs(wallMs).format(SHOWN);

export const formatDayAndTime = (wallMs: number): string =>
  dayjs(wallMs).format(`ddd ${SHOWN}, HH:mm`);

/** "Sunday 14th February" becomes "14 February". */
const dateWords = (plain: string): string =>
  (plain.match(/\d+|[a-z]+|[^ ,./'-]/g) ?? [])
    .filter(word => !FILLER.test(word))
    .map(word => word.replace(/^0/, '').replace(/^sept$/, 'sep'))
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');

const readAs = (words: string, forms: string[]): Dayjs[] =>
  forms
    .map(form => dayjs(words, form, true))
    .filter(day => day.isValid() && day.year() >= FIRST_YEAR);

/** Every day that the text could mean. With no year, it is the last time that day came. */
function meanings(text: string, today: Dayjs): Dayjs[] {
  const plain = plainText(text);
  if (DAYS_AGO.includes(plain)) return [today.subtract(DAYS_AGO.indexOf(plain), 'day')];
  const words = dateWords(plain);
  const latest = DAY_AND_MONTH.flatMap(form =>
    [today.year(), today.year() - 1]
      .flatMap(year => readAs(`${words} ${year}`, [`${form} YYYY`]))
      .filter(day => !day.isAfter(today))
      .slice(0, 1),
  );
  return [...readAs(words, WITH_YEAR), ...latest];
}

/** Moves a moment to the typed day, at the same time of day. */
export function parseDay(text: string, wallMs: number, nowWallMs: number): Parsed<number> {
  const [day, ...others] = meanings(text, dayjs(nowWallMs).startOf('day'));
  if (!day) return { problem: `That is not a date. Type it as ${formatDay(nowWallMs)}.` };

  const other = others.find(each => !each.isSame(day));
  if (other) {
    const both = `${day.format('D MMM')} or ${other.format('D MMM')}`;
    return { problem: `That could be ${both}. Type the month’s name.` };
  }
  const was = dayjs(wallMs);
  if (day.isSame(was, 'day')) return { value: wallMs };
  if (day.isAfter(nowWallMs)) return { problem: 'That day has not come yet.' };
  return { value: Math.min(nowWallMs, +was.year(day.year()).month(day.month()).date(day.date())) };
}
