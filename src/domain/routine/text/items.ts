import { ROUTINE_LIMITS, type IntervalSet, type RoutineItem } from '../routine';
import type { RoutineField } from '../validate';
import { readInterval } from './interval';
import { takeOptions, type SetOption } from './options';
import { pieceCutter, type Piece, type Span } from './pieces';
import { takeRepeats, type Repeat } from './repeats';
import { cite, isDecoration, Unclear, withoutDecoration, type Token } from './token';

/** The line that an item starts on, and the lines of its options. */
export type ItemLines = { start: number } & Partial<Record<RoutineField, number>>;

export interface ItemsReading {
  /** When something is unclear, the items before it. */
  items: RoutineItem[];
  lines: Map<RoutineItem, ItemLines>;
  unclear: Unclear | null;
}

const TOO_DEEP = 'Sets go only two levels deep.';
const USE_BRACKETS = 'Put what repeats in brackets, like “3 x (0:30 work, 0:15 rest)”.';

/** Reads the shape of a routine. Its limits are checked afterwards. */
export function readItems(tokens: Token[]): ItemsReading {
  const eachPiece = pieceCutter(tokens);
  const lines = new Map<RoutineItem, ItemLines>();
  const lineOf = (item: RoutineItem): number => lines.get(item)?.start ?? 0;

  function newSet(repeats: number, items: RoutineItem[], line: number): IntervalSet {
    const set: IntervalSet = { type: 'set', repeats, restBetweenMs: 0, changePerRoundMs: 0, items };
    lines.set(set, { start: line });
    return set;
  }

  /** "2 x 4 x 50 on 1:00" is a set of two rounds. */
  function inOuterRepeats(item: RoutineItem, repeats: Repeat[], line: number): RoutineItem {
    if (repeats.length > ROUTINE_LIMITS.setDepth + 1) throw new Unclear(line, TOO_DEEP);
    if (repeats.length > 1 && repeats.some(({ at }) => at !== repeats[0].at)) {
      throw new Unclear(line, `There are two repeat counts. ${USE_BRACKETS}`);
    }
    return repeats
      .slice(0, -1)
      .reduceRight((inner, { count }) => newSet(count, [inner], line), item);
  }

  function setOption(set: IntervalSet, { field, ms, tokens: own }: SetOption): void {
    const known = lines.get(set) ?? { start: own[0].line };
    if (known[field]) {
      throw new Unclear(own[0].line, `${cite(own)} is the second of its kind for this set.`);
    }
    known[field] = own[0].line;
    set[field] = ms;
  }

  /** An option goes to the set or repeated interval before it, or else to the set around it. */
  function applyOption(option: SetOption, items: RoutineItem[], parent: IntervalSet | null): void {
    const { line } = option.tokens[0];
    const last = items[items.length - 1];
    if (last?.type === 'set') return setOption(last, option);
    if (!last || last.repeats === 1) {
      if (parent) return setOption(parent, option);
      throw new Unclear(line, `${cite(option.tokens)} follows no set. ${USE_BRACKETS}`);
    }
    if (parent && (line === lineOf(parent) || line !== lineOf(last))) {
      const cause = 'could belong to the set or to its last interval';
      const fix = 'Put it after the closing bracket of what it belongs to.';
      throw new Unclear(line, `${cite(option.tokens)} ${cause}. ${fix}`);
    }
    const set = newSet(last.repeats, [last], lineOf(last));
    last.repeats = 1;
    items[items.length - 1] = set;
    setOption(set, option);
  }

  function readSet(piece: Piece, inside: Span, after: Token[], depth: number): RoutineItem {
    if (depth >= ROUTINE_LIMITS.setDepth) throw new Unclear(piece.line, TOO_DEEP);
    const [head, tail] = [takeRepeats(piece.tokens), takeRepeats(after)];
    const stray = [head.left, tail.left].map(withoutDecoration).find(left => left.length > 0);
    if (stray) {
      const fix = 'Move it into the brackets, or put a comma before it.';
      throw new Unclear(
        stray[0].line,
        `${cite(stray)} stands beside a set, which has no label. ${fix}`,
      );
    }
    if (head.repeats.length > 0 && tail.repeats.length > 0) {
      throw new Unclear(after[0].line, 'The set has a repeat count on both sides.');
    }
    const repeats = [...head.repeats, ...tail.repeats];
    const set = newSet(repeats[repeats.length - 1]?.count ?? 1, [], piece.line);
    readInto(set.items, inside, set, depth + 1);
    return inOuterRepeats(set, repeats, piece.line);
  }

  function readInto(
    items: RoutineItem[],
    span: Span,
    parent: IntervalSet | null,
    depth: number,
  ): void {
    let roundsInWordsOn = 0;

    function readRow(whole: Token[], line: number): RoutineItem {
      const { repeats, left } = takeRepeats(whole);
      if (left.every(isDecoration)) {
        throw new Unclear(line, `${cite(whole)} has nothing to repeat. ${USE_BRACKETS}`);
      }
      const interval = readInterval(left, repeats, whole);
      // "3 rounds of A, B" and "A, rest x 3" read as if the count covered the whole line.
      const sharesLine = !parent && items.length > 0 && lineOf(items[items.length - 1]) === line;
      const restRepeatsLast = interval.kind === 'rest' && repeats.some(({ at }) => at > 0);
      if (sharesLine && (roundsInWordsOn === line || restRepeatsLast)) {
        throw new Unclear(
          line,
          `The repeats could cover one interval or the whole line. ${USE_BRACKETS}`,
        );
      }
      if (repeats[0]?.inWords) roundsInWordsOn = line;
      lines.set(interval, { start: line });
      return inOuterRepeats(interval, repeats, line);
    }

    eachPiece(span, piece => {
      const { options, left } = takeOptions(piece.set?.after ?? piece.tokens);
      if (piece.set) items.push(readSet(piece, piece.set.inside, left, depth));
      else if (!left.every(isDecoration)) items.push(readRow(left, piece.line));
      options.forEach(option => applyOption(option, items, parent));
    });
  }

  const items: RoutineItem[] = [];
  try {
    readInto(items, { start: 0, end: tokens.length }, null, 0);
    return { items, lines, unclear: null };
  } catch (error) {
    if (error instanceof Unclear) return { items, lines, unclear: error };
    throw error;
  }
}
