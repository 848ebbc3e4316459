export type TokenType =
  'time' | 'number' | 'word' | 'quoted' | 'mark' | 'open' | 'close' | 'comma' | 'lineEnd';

export interface Token {
  type: TokenType;
  /** In plain characters; for a quoted token, what the quotes hold. */
  text: string;
  typed: string;
  line: number;
  /** Whether a space comes before it. */
  spaced: boolean;
  /** A time's milliseconds or a number's value. */
  value: number;
  /** Why it cannot be read, as the rest of a sentence that starts with the token. */
  doubt?: string;
}

/** Stops the reading at the first thing that is not certain. */
export class Unclear extends Error {
  readonly line: number;

  constructor(line: number, cause: string) {
    super(cause);
    this.line = line;
  }
}

const EXCERPT_LENGTH = 40;
const DECORATION = /^[-:.,;=|*/~_>#•]$/;

export const isTime = (token: Token | undefined): boolean => token?.type === 'time';
export const isNumber = (token: Token | undefined): boolean => token?.type === 'number';

export const isOneOf = (token: Token | undefined, texts: readonly string[]): boolean =>
  token !== undefined && token.type !== 'quoted' && texts.includes(token.text);

/** Dashes, colons and bullets, which only set things apart. */
export const isDecoration = (token: Token | undefined): boolean =>
  token !== undefined && token.type !== 'quoted' && DECORATION.test(token.text);

export const SEND_OFF_WORDS = ['on', '@', 'every'];

export const asTyped = (tokens: Token[]): string =>
  tokens.map((token, index) => (index > 0 && token.spaced ? ' ' : '') + token.typed).join('');

/** The tokens in quotation marks, cut short enough for a message. */
export function cite(tokens: Token[]): string {
  const typed = [...asTyped(tokens.slice(0, EXCERPT_LENGTH + 1)).slice(0, EXCERPT_LENGTH * 4)];
  return `“${typed.slice(0, EXCERPT_LENGTH).join('')}${typed.length > EXCERPT_LENGTH ? '…' : ''}”`;
}

export function withoutDecoration(tokens: Token[]): Token[] {
  let start = 0;
  let end = tokens.length;
  while (start < end && isDecoration(tokens[start])) start++;
  while (start < end && isDecoration(tokens[end - 1])) end--;
  return tokens.slice(start, end);
}
