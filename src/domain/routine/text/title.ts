import { asTyped, isNumber, isOneOf, isTime, withoutDecoration, type Token } from './token';

const STARTS_A_SET = ['(', '[', '{', 'x', '×', 'times', 'rounds'];

/** The routine's name, when the first line has no duration and does not begin with a number. */
export function readTitle(firstLine: Token[]): string | null {
  const tokens = withoutDecoration(firstLine);
  const [first] = tokens;
  const last = tokens[tokens.length - 1];
  if (!first || tokens.some(isTime) || isNumber(first)) return null;
  if (first.type === 'open' && isNumber(tokens[1])) return null;
  const counted = last.type === 'open' || isNumber(tokens[tokens.length - 2]);
  if (counted && isOneOf(last, STARTS_A_SET)) return null;
  return tokens.length === 1 && first.type === 'quoted' ? first.text : asTyped(tokens);
}
