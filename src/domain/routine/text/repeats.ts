import { isDistance, SHORTEST_SWIM } from './duration';
import { cite, isDecoration, isNumber, isOneOf, isTime, Unclear, type Token } from './token';

const TIMES_SIGNS = ['x', '×', '*'];
const ROUND_WORDS = ['round', 'rounds', 'set', 'sets', 'times', 'repeats'];
const VERSUS = ['on', 'v', 'vs'];
const COUNTED =
  /^(?:m|k|km|y|yds?|yards?|met(?:er|re)s?|(?:lap|length|width|shot|stroke|rep|jump|throw|ball|goal|sprint|lunge|push|pull|sit|squat|burpee)s?|passes|penalties|(?:push|pull|sit)ups)$/;
const MOST_PLAYERS = 7;

export interface Repeat {
  count: number;
  /** Where it stood among the tokens that are left. */
  at: number;
  /** "3 rounds of", as against "3 x". */
  inWords: boolean;
}

/** Whether the number at `at` counts nothing that is named after it. */
function standsBare(tokens: Token[], at: number): boolean {
  const next = tokens[at + 1];
  if (isOneOf(next, VERSUS) && isNumber(tokens[at + 2])) return false;
  if (isOneOf(next, ['-', ...TIMES_SIGNS]) && !isTime(tokens[at + 2])) return false;
  return !(next?.type === 'word' && (!next.spaced || COUNTED.test(next.text)));
}

/** "6x5" is also how coaches write 6 on 5, and "25 x 4" may be four lengths. */
function refuseTwoReadings(tokens: Token[], at: number, leads: boolean): void {
  const [first, , second] = tokens.slice(at, at + 3);
  if (!isNumber(second) || second.value >= SHORTEST_SWIM || !standsBare(tokens, at + 2)) return;
  const [a, b] = [first.value, second.value];
  const typed = cite(tokens.slice(at, at + 3));
  if (a <= MOST_PLAYERS && b <= MOST_PLAYERS) {
    const fix = `Write “${a} on ${b}” for the drill, or “${a} x (…)” for the rounds.`;
    throw new Unclear(first.line, `${typed} could be ${a} rounds, or ${a} on ${b}. ${fix}`);
  }
  if (isDistance(a) || !leads) {
    const fix = 'Start the line with the repeats.';
    throw new Unclear(first.line, `${typed} could be ${a} repeats or ${b}. ${fix}`);
  }
}

function isTimesSign(tokens: Token[], at: number): boolean {
  const [sign, dash, word] = tokens.slice(at, at + 3);
  const startsWord = sign?.spaced && isOneOf(dash, ['-']) && !dash.spaced && word?.type === 'word';
  return isOneOf(sign, TIMES_SIGNS) && !startsWord;
}

/** How many tokens a count like "4 x" or "3 rounds of" takes at `at`; 0 when there is none. */
function countFirstLength(tokens: Token[], at: number): number {
  const endsMatchUp = isOneOf(tokens[at - 1], VERSUS) && isNumber(tokens[at - 2]);
  if (!isNumber(tokens[at]) || endsMatchUp) return 0;
  const of = isOneOf(tokens[at + 2], ['of']);
  const named = isOneOf(tokens[at + 1], ROUND_WORDS) || (of && isOneOf(tokens[at + 1], ['reps']));
  if (!named && !isTimesSign(tokens, at + 1)) return 0;
  return of ? 3 : 2;
}

/** Takes every repeat count out of an item's tokens. */
export function takeRepeats(tokens: Token[]): { repeats: Repeat[]; left: Token[] } {
  const repeats: Repeat[] = [];
  const left: Token[] = [];
  let afterRepeat = false;
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at];
    const length = countFirstLength(tokens, at);
    const signFirst = isTimesSign(tokens, at) && isNumber(tokens[at + 1]);
    if (length === 0 && !signFirst) {
      if (left.length > 0 || !isDecoration(token)) {
        left.push(afterRepeat ? { ...token, spaced: true } : token);
      }
      afterRepeat = false;
      continue;
    }
    if (isOneOf(left[left.length - 1], ['repeat', 'do', 'for'])) left.pop();
    const inWords = !signFirst && !isTimesSign(tokens, at + 1);
    if (!signFirst && !inWords) refuseTwoReadings(tokens, at, left.length === 0);
    repeats.push({ count: tokens[signFirst ? at + 1 : at].value, at: left.length, inWords });
    at += signFirst ? 1 : length - 1;
    if (signFirst && isOneOf(tokens[at + 1], ROUND_WORDS)) at++;
    afterRepeat = true;
  }
  return { repeats, left };
}
