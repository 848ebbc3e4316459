import { MINUTE } from '../../time/units';
import { matchAt, plainCharacters } from '../../text/characters';
import { isDistance, readDuration } from './duration';
import { readQuoted } from './quotes';
import { isOneOf, SEND_OFF_WORDS, type Token, type TokenType } from './token';

type Reading = Pick<Token, 'type'> & Partial<Token> & { length: number };

const BULLET = /(?:[-*+>#•]{1,6} |\[[ x]\] )/y;
const LIST_NUMBER = /(?:\d{1,4}\.\)?(?!\d)|\(?(?:\d{1,4}|[a-z])\)(?= {0,9}[^ ,;)])|[a-z]\. )/y;
const SPACES = / */y;
const TIME_OF_DAY = /\d{1,2}[:.]\d\d ?[ap]\.?m(?![a-z])/y;
/** "4 x 50s on 1:00" is four fifties. */
const PLURAL_DISTANCE =
  /(\d{2,4})s(?= (?:[a-z]{1,20} ){0,2}(?:on |@) ?(?:the )?[\d:]{1,6}[\d:'sm ])/y;
const THE_MINUTE = /minute(?![a-z])/y;
const NUMBER = /\d+(?:[.,/-]\d{1,4}(?![\d:])){0,3}/y;
const LETTERS = /[^ -@[-`{-~×•]+/y;
/** The rest of a word like "U14s" or "6v5". */
const JOINED_DIGITS = /\d{1,9}(?![\d:'"])[a-z]?(?![a-z\d])/y;
const BEFORE_NUMBERS = /^(?:x|on|rest|work|minus|plus)$|[^a-z]/;
const SYMBOLS: Record<string, TokenType> = {
  '(': 'open',
  '[': 'open',
  '{': 'open',
  ')': 'close',
  ']': 'close',
  '}': 'close',
  ',': 'comma',
  ';': 'comma',
};

const lengthAt = (pattern: RegExp, plain: string, at: number): number =>
  matchAt(pattern, plain, at)?.[0].length ?? 0;

function readNumeric(plain: string, at: number, afterSendOff: boolean): Reading | null {
  const timeOfDay = lengthAt(TIME_OF_DAY, plain, at);
  if (timeOfDay) return { type: 'word', length: timeOfDay };
  const plural = matchAt(PLURAL_DISTANCE, plain, at);
  if (plural && isDistance(Number(plural[1]))) {
    return { type: 'number', length: plural[0].length, value: Number(plural[1]) };
  }
  // In "rest:2 min" and "rest.45s" the mark only follows the label.
  const joinsLabel = /^[^ ([@][:.]\d/.test(plain.slice(Math.max(0, at - 1), at + 2));
  if (joinsLabel && readDuration(plain, at + 1, afterSendOff)) return null;

  const duration = readDuration(plain, at, afterSendOff);
  if (duration) return { type: 'time', value: 'ms' in duration ? duration.ms : 0, ...duration };
  const number = matchAt(NUMBER, plain, at)?.[0];
  if (!number) return null;
  return { type: 'number', length: number.length, value: Number(number.replace(/,(?=\d{3})/, '')) };
}

function readWord(plain: string, at: number): Reading | null {
  if (plain[at] === 'x' && /\d/.test(plain[at - 1] ?? '')) return { type: 'word', length: 1 };
  const letters = matchAt(LETTERS, plain, at)?.[0];
  if (!letters) return null;
  const joined = BEFORE_NUMBERS.test(letters)
    ? 0
    : lengthAt(JOINED_DIGITS, plain, at + letters.length);
  return { type: 'word', length: letters.length + joined };
}

function readToken(typed: string, plain: string, at: number, before: Token[]): Reading {
  const character = plain[at];
  if (character === '"') {
    const quoted = readQuoted(typed, at);
    if (quoted) return { type: 'quoted', ...quoted };
    return { type: 'word', length: plain.length - at, doubt: 'has no closing quotation mark.' };
  }
  const afterThe = isOneOf(before[before.length - 1], ['the']);
  const afterSendOff = isOneOf(before[before.length - (afterThe ? 2 : 1)], SEND_OFF_WORDS);
  const theMinute = afterSendOff ? lengthAt(THE_MINUTE, plain, at) : 0;
  if (theMinute) return { type: 'time', length: theMinute, value: MINUTE };
  const numeric = /[\d:.]/.test(character) ? readNumeric(plain, at, afterSendOff) : null;
  return numeric ?? readWord(plain, at) ?? { type: SYMBOLS[character] ?? 'mark', length: 1 };
}

/** One line's tokens, without its bullet or list number. */
export function tokenize(typed: string, line: number): Token[] {
  const plain = plainCharacters(typed);
  const tokens: Token[] = [];
  let at = 0;
  for (const pattern of [SPACES, BULLET, SPACES, LIST_NUMBER]) at += lengthAt(pattern, plain, at);

  for (;;) {
    const spaces = lengthAt(SPACES, plain, at);
    at += spaces;
    if (at >= plain.length) return tokens;
    const { type, length, text, value = 0, doubt } = readToken(typed, plain, at, tokens);
    const end = at + length;
    tokens.push({
      type,
      text: text ?? plain.slice(at, end),
      typed: typed.slice(at, end),
      line,
      spaced: spaces > 0,
      value,
      doubt,
    });
    at = end;
  }
}
