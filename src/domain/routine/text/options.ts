import { ROUTINE_LIMITS } from '../routine';
import { cite, isDecoration, isTime, Unclear, withoutDecoration, type Token } from './token';

export interface SetOption {
  field: 'restBetweenMs' | 'changePerRoundMs';
  ms: number;
  tokens: Token[];
}

// The phrases are matched against an item's words, with T for a duration.
const ROUND = '(?:round|rn?d|set|rep|repeat|time)s?';
const EACH = `(?:(?:each|every|per|a) ${ROUND}|each)`;
const BETWEEN = `(?:in ?)?(?:between|btwn?|b / w)(?: (?:each|the|every))?(?: ${ROUND})?`;
const REST = '(?:rest|break|recovery|off)';
const JOINER = '(?:(?:with|w /|and|then|take) )?';
const LESS = '(?:minus|less|drop|subtract|descend|decrease|reduce|faster)(?: by)?';
const MORE = '(?:plus|add|increase|slower)(?: by)?';

const ending = (...phrases: string[]): RegExp =>
  new RegExp(`(?:^| )(${JOINER}(?:${phrases.join('|')}))$`);

const PHRASES = [
  {
    field: 'restBetweenMs',
    sign: 1,
    pattern: ending(
      `(?:${REST} (?:for )?T|T(?: (?:of )?${REST})?) ${BETWEEN}`,
      `(?:${REST} )?${BETWEEN}(?: ${REST})? T(?: ${REST})?`,
    ),
  },
  {
    field: 'changePerRoundMs',
    sign: -1,
    pattern: ending(`${LESS} T ${EACH}`, `T (?:faster|less|shorter|quicker) ${EACH}`),
  },
  {
    field: 'changePerRoundMs',
    sign: 1,
    pattern: ending(`${MORE} T ${EACH}`, `T (?:slower|more|longer) ${EACH}`),
  },
] as const;

const LONGEST_PHRASE = 12;
const MOST_OPTIONS = 3;
/** A mistyped option must not pass as an interval with an odd label. */
const LOOKS_LIKE_OPTION = new RegExp(
  [
    '(?:^| )(?:(?:in)?b[et]*w[etan]*(?: each)?|each|every|per) (?:round|rn?d|set|rep)s?(?: |$)',
    `^(?:${REST} )?T (?:${REST} )?between [^ ]+$`,
    '^(?:(?:minus|plus) T|T (?:faster|slower))(?:$| (?:each|every|per) )',
  ].join('|'),
);

/** The last tokens that say something, each with its word and its place. */
function lastWords(tokens: Token[]): { word: string; at: number }[] {
  const start = Math.max(0, tokens.length - LONGEST_PHRASE);
  return tokens.slice(start).flatMap((token, offset) => {
    const at = start + offset;
    const signs = token.type === 'mark' && isTime(tokens[at + 1]) && !tokens[at + 1].spaced;
    if (signs && token.text === '-' && (token.spaced || at === 0)) return [{ word: 'minus', at }];
    if (token.type === 'mark' && token.text === '+') return [{ word: 'plus', at }];
    if (isDecoration(token) && token.text !== '/') return [];
    if (token.type === 'open' || token.type === 'close') return [];
    return [{ word: isTime(token) ? 'T' : token.type === 'quoted' ? 'Q' : token.text, at }];
  });
}

function lastOption(tokens: Token[]): SetOption | null {
  const words = lastWords(tokens);
  const sentence = words.map(({ word }) => word).join(' ');
  for (const { field, sign, pattern } of PHRASES) {
    const phrase = pattern.exec(sentence)?.[1];
    if (!phrase) continue;
    const { at } = words[words.length - phrase.split(' ').length];
    const own = tokens.slice(tokens[at - 1]?.type === 'open' ? at - 1 : at);
    const ms = own.find(isTime)?.value ?? 0;
    if (ms > ROUTINE_LIMITS.maxStepMs) {
      throw new Unclear(own[0].line, `${cite(own)} is past 60 min.`);
    }
    return { field, ms: ms === 0 ? 0 : sign * ms, tokens: own };
  }
  if (!LOOKS_LIKE_OPTION.test(sentence)) return null;
  throw new Unclear(
    tokens[0].line,
    `${cite(withoutDecoration(tokens))} is unclear. A set takes “1:00 between rounds”, “minus 5s each round” or “plus 5s each round”.`,
  );
}

/** Takes "1:00 between rounds" and "minus 5s each round" off the end of an item's tokens. */
export function takeOptions(tokens: Token[]): { options: SetOption[]; left: Token[] } {
  const options: SetOption[] = [];
  let left = tokens;
  while (options.length < MOST_OPTIONS) {
    const option = lastOption(left);
    if (!option) break;
    options.unshift(option);
    left = left.slice(0, -option.tokens.length);
  }
  return { options, left };
}
