import { MAX_LINE_LENGTH } from '../../src/domain/display/wire';

/** Turns pieces of text into lines. A line is cut just past the limit, so an endless one is cheap. */
export function splitIntoLines(onLine: (line: string) => void): (text: string) => void {
  let unfinished = '';
  return text => {
    const lines = (unfinished + text).split('\n').map(line => line.slice(0, MAX_LINE_LENGTH + 1));
    unfinished = lines.pop() ?? '';
    lines.filter(line => line.trim() !== '').forEach(line => onLine(line));
  };
}
