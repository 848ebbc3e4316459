import type { IntervalKind } from '../routine';
import { SHORTEST_SWIM } from './duration';
import { cite, isNumber, isOneOf, isTime, Unclear, type Token } from './token';

/** Written in brackets at the end of an interval whose label does not give its kind. */
export const KIND_TAGS: Record<IntervalKind, string> = {
  work: 'work',
  rest: 'rest',
  shotDrill: 'shot clock',
};

const LONGEST_TAG = 4;

export function takeKindTag(tokens: Token[]): { tagged: IntervalKind | null; left: Token[] } {
  const tail = tokens.slice(-LONGEST_TAG);
  const words = tail.map(token => (token.type === 'quoted' ? '"' : token.text)).join(' ');
  for (const [kind, tag] of Object.entries(KIND_TAGS) as [IntervalKind, string][]) {
    const written = `( ${tag} )`;
    if (words.endsWith(written)) {
      return { tagged: kind, left: tokens.slice(0, -written.split(' ').length) };
    }
  }
  return { tagged: null, left: tokens };
}

const restWordAt = (tokens: Token[]): number =>
  tokens.findIndex(
    (token, at) => isOneOf(token, ['rest']) && !isOneOf(tokens[at - 1], ['no', 'without']),
  );

const namesShotClock = (tokens: Token[]): boolean =>
  tokens.some((token, at) => {
    const next = tokens[isOneOf(tokens[at + 1], ['-']) ? at + 2 : at + 1];
    return isOneOf(token, ['shotclock']) || (isOneOf(token, ['shot']) && isOneOf(next, ['clock']));
  });

export function kindNamedIn(tokens: Token[]): IntervalKind {
  const rest = restWordAt(tokens) >= 0;
  if (!namesShotClock(tokens)) return rest ? 'rest' : 'work';
  if (!rest) return 'shotDrill';
  throw new Unclear(
    tokens[0].line,
    `${cite(tokens)} names both a rest and a shot clock. Give each its own duration.`,
  );
}

/** As in "8 x 50 kick :15 rest", where the one duration is the rest's and the swim has none. */
export function restFollowsUntimedWork(tokens: Token[], repeated: boolean): boolean {
  if (tokens.some(token => isNumber(token) && token.value >= SHORTEST_SWIM)) return true;
  const restAt = restWordAt(tokens);
  if (restAt < 0) return false;
  const timeAt = tokens.findIndex(isTime);
  const lead = tokens
    .slice(0, Math.min(restAt, timeAt))
    .filter(token => token.type === 'word' || isNumber(token))
    .filter(token => !isOneOf(token, ['then', 'and', 'take', 'a', 'active', 'easy', 'full']));
  if (lead.length === 0) return false;
  return (
    repeated || timeAt < restAt || lead.some(word => isNumber(word) || isOneOf(word, ['with', 'w']))
  );
}
