import type { Interval } from '../routine';
import { isDistance, SHORTEST_SWIM } from './duration';
import { kindNamedIn, restFollowsUntimedWork, takeKindTag } from './kind';
import type { Repeat } from './repeats';
import {
  asTyped,
  cite,
  isNumber,
  isOneOf,
  isTime,
  SEND_OFF_WORDS,
  Unclear,
  withoutDecoration,
  type Token,
} from './token';

function missingDuration(tokens: Token[], whole: Token[]): string {
  const sendOff = tokens.findIndex(
    (token, at) => isOneOf(token, SEND_OFF_WORDS) && tokens[at + 1]?.value >= 10,
  );
  if (sendOff < 0) return `${cite(whole)} has no duration. Add one, like 0:45 or “on 1:30”.`;
  const number = cite([tokens[sendOff + 1]]);
  return `${cite(whole)} has no duration: ${number} needs a colon or a unit, like :45 or 2 min.`;
}

function onlyTimeAt(tokens: Token[], whole: Token[]): number {
  const times = tokens.filter(isTime);
  if (times.length === 1) return tokens.indexOf(times[0]);
  if (times.length === 0) throw new Unclear(whole[0].line, missingDuration(tokens, whole));
  throw new Unclear(
    whole[0].line,
    `${cite([times[0]])} and ${cite([times[1]])} are two durations in one interval. Put a comma between the intervals.`,
  );
}

/** The tokens on each side of the duration, less the words and brackets that only attach it. */
function around(
  tokens: Token[],
  timeAt: number,
): { before: Token[]; after: Token[]; sendOff: boolean } {
  let start = timeAt;
  let end = timeAt + 1;
  const afterThe = isOneOf(tokens[start - 1], ['the']) ? 1 : 0;
  const sendOff = isOneOf(tokens[start - 1 - afterThe], SEND_OFF_WORDS);
  if (sendOff) start -= 1 + afterThe;
  else if (isOneOf(tokens[start - 1], ['for', '×'])) start--;
  if (isOneOf(tokens[end], ['of', 'each'])) end++;
  if (tokens[start - 1]?.type === 'open' && tokens[end]?.type === 'close') {
    start--;
    end++;
  }
  const before = withoutDecoration(tokens.slice(0, start));
  return { before, after: withoutDecoration(tokens.slice(end)), sendOff };
}

function labelOf(before: Token[], after: Token[]): string {
  const all = [...before, ...after];
  if (all.length === 1 && all[0].type === 'quoted') return all[0].text;
  return [asTyped(before), asTyped(after)]
    .filter(Boolean)
    .join(' ')
    .replace(/ ?\( ?\)/g, '');
}

function refuseLooseCounts(tokens: Token[], repeats: Repeat[], timeAt: number): void {
  const [first, second] = tokens;
  const countsSomething = isTime(second) || (isNumber(second) && isDistance(second.value));
  if (isNumber(first) && first.value < SHORTEST_SWIM && countsSomething && repeats.length === 0) {
    const fix = `Write “${first.text} x” if it counts the repeats.`;
    throw new Unclear(first.line, `The ${first.text} before ${cite([second])} is unclear. ${fix}`);
  }
  if (repeats.some(({ at }) => at > timeAt && isNumber(tokens[at]))) {
    const cause = 'could be the time of each repeat or of them all';
    throw new Unclear(
      first.line,
      `${cite([tokens[timeAt]])} ${cause}. Write it like “4 x 50 on 1:00”.`,
    );
  }
}

/** `tokens` is the item without its repeats and options; `whole` is the item as typed. */
export function readInterval(tokens: Token[], repeats: Repeat[], whole: Token[]): Interval {
  const { tagged, left } = takeKindTag(withoutDecoration(tokens));
  const timeAt = onlyTimeAt(left, whole);
  refuseLooseCounts(left, repeats, timeAt);
  const { before, after, sendOff } = around(left, timeAt);
  const kind = tagged ?? kindNamedIn(left);
  const count = repeats[repeats.length - 1]?.count ?? 1;

  const sendsOffRest = sendOff && !tagged && kindNamedIn(before) === 'rest';
  if (kind === 'rest' && !sendsOffRest && restFollowsUntimedWork(left, count > 1)) {
    throw new Unclear(
      whole[0].line,
      `${cite(whole)} times the rest but not the swim. Write a send-off, like “50 kick on 1:00”, or give each its own duration.`,
    );
  }
  const durationMs = left[timeAt].value;
  return { type: 'interval', label: labelOf(before, after), kind, durationMs, repeats: count };
}
