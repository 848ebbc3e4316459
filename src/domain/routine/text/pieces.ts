import { pairBrackets, type Bracket } from './brackets';
import { takeOptions } from './options';
import { takeRepeats } from './repeats';
import { cite, isDecoration, isOneOf, isTime, SEND_OFF_WORDS, Unclear, type Token } from './token';

export interface Span {
  start: number;
  end: number;
}

/** What stands between two commas or line breaks. */
export interface Piece {
  line: number;
  /** For a set, what comes before its bracket. */
  tokens: Token[];
  set?: { inside: Span; after: Token[] };
}

const LONGEST_SET_HEAD = 12;

const endsPiece = (token: Token | undefined): boolean =>
  !token || token.type === 'comma' || token.type === 'lineEnd';

const onlyRepeats = (tokens: Token[]): boolean =>
  tokens.length <= LONGEST_SET_HEAD && takeRepeats(tokens).left.every(isDecoration);

/** Returns a function that cuts any span of the tokens into pieces, one at a time. */
export function pieceCutter(tokens: Token[]): (span: Span, take: (piece: Piece) => void) => void {
  const bracketAt = pairBrackets(tokens);

  /** Other brackets belong to a label or a duration: "50 free (fast)", "(5:00) warm-up". */
  function opensSet(
    head: Token[],
    openAt: number,
    { closeAt, times, spansLines }: Bracket,
  ): boolean {
    if (spansLines || times > 1) return true;
    if (times === 0) return closeAt === openAt + 1 && onlyRepeats(head);
    if (closeAt === openAt + 2 && !endsPiece(tokens[closeAt + 1])) return false;
    const holdsOption = takeOptions(tokens.slice(openAt + 1, closeAt)).left.length === 0;
    return !holdsOption && (onlyRepeats(head) || isOneOf(head[head.length - 1], ['x', '×', 'of']));
  }

  /** "Eggbeater, 30s" is one interval. */
  function onlyDurationFollows(commaAt: number, end: number): boolean {
    const timeAt = commaAt + (isOneOf(tokens[commaAt + 1], SEND_OFF_WORDS) ? 2 : 1);
    return isTime(tokens[timeAt]) && (timeAt + 1 === end || endsPiece(tokens[timeAt + 1]));
  }

  function goesOn(piece: Piece, at: number, end: number): boolean {
    if (piece.set || piece.tokens.length === 0) return false;
    if (tokens[at].type === 'lineEnd') {
      return tokens[at + 1]?.type === 'open' && onlyRepeats(piece.tokens);
    }
    return onlyDurationFollows(at, end) && !piece.tokens.some(isTime);
  }

  function cut(start: number, end: number): { piece: Piece; next: number } {
    const piece: Piece = { line: tokens[start].line, tokens: [] };
    const keep = (token: Token): void => {
      if (token.doubt) throw new Unclear(token.line, `${cite([token])} ${token.doubt}`);
      (piece.set?.after ?? piece.tokens).push(token);
    };
    let at = start;
    for (; at < end; at++) {
      const token = tokens[at];
      if (endsPiece(token)) {
        if (goesOn(piece, at, end)) continue;
        break;
      }
      if (token.type === 'close') {
        throw new Unclear(token.line, `The bracket “${token.text}” closes nothing.`);
      }
      if (token.type !== 'open') {
        keep(token);
        continue;
      }
      const bracket = bracketAt(at);
      if (!piece.set && opensSet(piece.tokens, at, bracket)) {
        piece.set = { inside: { start: at + 1, end: bracket.closeAt }, after: [] };
      } else {
        tokens.slice(at, bracket.closeAt + 1).forEach(keep);
      }
      at = bracket.closeAt;
    }
    return { piece, next: at + 1 };
  }

  return ({ start, end }, take) => {
    for (let at = start; at < end;) {
      const { piece, next } = cut(at, end);
      if (piece.set || !piece.tokens.every(isDecoration)) take(piece);
      at = next;
    }
  };
}
