import { isTime, Unclear, type Token } from './token';

const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };

export interface Bracket {
  closeAt: number;
  /** How many durations it holds, at any depth. */
  times: number;
  spansLines: boolean;
}

/** Pairs the brackets in one pass. The finder throws for an opening one that has no partner. */
export function pairBrackets(tokens: Token[]): (openAt: number) => Bracket {
  const pairs = new Map<number, Bracket>();
  const open: { at: number; timesBefore: number }[] = [];
  let times = 0;
  tokens.forEach((token, at) => {
    if (isTime(token)) times++;
    if (token.type === 'open') open.push({ at, timesBefore: times });
    const opener = token.type === 'close' ? open.pop() : undefined;
    if (!opener) return;
    const spansLines = token.line > tokens[opener.at].line;
    pairs.set(opener.at, { closeAt: at, times: times - opener.timesBefore, spansLines });
  });

  return openAt => {
    const { text, line } = tokens[openAt];
    const bracket = pairs.get(openAt);
    if (!bracket) throw new Unclear(line, `The bracket “${text}” is never closed.`);
    const closer = tokens[bracket.closeAt].text;
    if (closer === CLOSERS[text]) return bracket;
    throw new Unclear(line, `The bracket “${text}” is closed by “${closer}”.`);
  };
}
