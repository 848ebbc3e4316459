import { formatDuration } from '../../time/format';
import { MINUTE, SECOND } from '../../time/units';
import type { Interval, IntervalSet, RoutineContent, RoutineItem } from '../routine';
import { KIND_TAGS } from './kind';
import { readText } from './parse';
import { quote } from './quotes';

const INDENT = '  ';
const STARTS_WITH_DISTANCE = /^\d*(?:25|50|75|00)(?!\d)/;

function readsBackAs(line: string, interval: Interval): boolean {
  const { items, unclear, nameLine } = readText(line);
  const [read] = items;
  if (unclear || nameLine || items.length !== 1 || read.type !== 'interval') return false;
  return (['label', 'kind', 'durationMs', 'repeats'] as const).every(
    field => read[field] === interval[field],
  );
}

/** The plainest spelling that the reader takes back unchanged. */
function printInterval(interval: Interval): string {
  const { label, kind, repeats } = interval;
  const count = repeats === 1 ? '' : `${repeats} x `;
  const time = formatDuration(interval.durationMs);
  const tag = `(${KIND_TAGS[kind]})`;
  const plain = `${count}${time} ${label}`.trim();
  const spellings = [plain, `${plain} ${tag}`];
  if (STARTS_WITH_DISTANCE.test(label)) spellings.unshift(`${count}${label} on ${time}`);
  const quoted = `${count}${time} ${quote(label)}${kind === 'work' ? '' : ` ${tag}`}`;
  return spellings.find(line => readsBackAs(line, interval)) ?? quoted;
}

/** "1:00 between rounds" and "minus 5s each round", for those that the set has. */
function setOptionPhrases({
  restBetweenMs,
  changePerRoundMs,
}: Pick<IntervalSet, 'restBetweenMs' | 'changePerRoundMs'>): string[] {
  const size = Math.abs(changePerRoundMs);
  const change = size < MINUTE ? `${size / SECOND}s` : formatDuration(size);
  return [
    restBetweenMs !== 0 && `${formatDuration(restBetweenMs)} between rounds`,
    size !== 0 && `${changePerRoundMs < 0 ? 'minus' : 'plus'} ${change} each round`,
  ].filter(phrase => phrase !== false);
}

function itemLines(item: RoutineItem): string[] {
  if (item.type === 'interval') return [printInterval(item)];
  return [
    `${item.repeats} x (`,
    ...item.items.flatMap(itemLines).map(line => INDENT + line),
    [')', ...setOptionPhrases(item)].join(', '),
  ];
}

export function printRoutine({ name, items }: RoutineContent): string {
  const title = name === '' ? [] : [readText(name).name === name ? name : quote(name), ''];
  return [...title, ...items.flatMap(itemLines)].join('\n');
}
