import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { plainText, type Parsed } from './typed';

dayjs.extend(customParseFormat);

/** An earlier year is a slip of the thumb. */
const FIRST_YEAR = 1950;
const SHOWN = 'D MMM YYYY';
const FORMS = [
  SHOWN,
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'YYYY M D',
  'D M YYYY',
  'M D YYYY',
];

export const formatDay = (wallMs: number): string => dayjs(wallMs).format(SHOWN);

export const formatDayAndTime = (wallMs: number): string =>
  dayjs(wallMs).format(`ddd ${SHOWN}, HH:mm`);

/** Moves a moment to the typed day, at the same time of day. */
export function parseDay(text: string, wallMs: number, nowWallMs: number): Parsed<number> {
  const words = plainText(text)
    .split(/[ ,./-]+/)
    .filter(Boolean)
    .map(word => word.replace(/^0/, '').replace(/^[a-z]/, initial => initial.toUpperCase()))
    .join(' ');
  const [day, ...others] = FORMS.map(form => dayjs(words, form, true)).filter(
    each => each.isValid() && each.year() >= FIRST_YEAR,
  );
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
