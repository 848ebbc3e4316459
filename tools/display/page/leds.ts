export const ROWS = 23;
const DIGIT_COLUMNS = 12;
const GAP_COLUMNS = 2;

type Bar = [left: number, top: number, width: number, height: number];

/** The seven segments, by their usual letters, and the dots of the colon and the point. */
const BARS: Record<string, Bar> = {
  a: [0, 0, 12, 3],
  b: [9, 0, 3, 13],
  c: [9, 10, 3, 13],
  d: [0, 20, 12, 3],
  e: [0, 10, 3, 13],
  f: [0, 0, 3, 13],
  g: [0, 10, 12, 3],
  h: [0, 5, 3, 3],
  i: [0, 15, 3, 3],
  j: [0, 20, 3, 3],
};

const DIGITS = 'abcdef bc abdeg abcdg bcfg acdfg acdefg abc abcdefg abcdfg'.split(' ');
const MARKS: Record<string, string> = { ':': 'hi', '.': 'j' };

/** SVG paths with a point for each LED, one unit apart. */
export interface Leds {
  columns: number;
  lit: string;
  unlit: string;
}

function shapeOf(character: string): (x: number, y: number) => boolean {
  const names = character === ' ' ? '' : (DIGITS[Number(character)] ?? MARKS[character] ?? 'g');
  const bars = [...names].map(name => BARS[name]);
  const inBar = (x: number, y: number): boolean =>
    bars.some(([left, top, w, h]) => x >= left && x < left + w && y >= top && y < top + h);
  // Leaving out the LED at each corner rounds a digit, which tells 0 from 8 at a distance.
  const isCorner = (x: number, y: number): boolean =>
    inBar(x - 1, y) !== inBar(x + 1, y) && inBar(x, y - 1) !== inBar(x, y + 1);
  return (x, y) => inBar(x, y) && (character in MARKS || !isCorner(x, y));
}

export function ledsFor(text: string): Leds {
  const paths = { lit: '', unlit: '' };
  let left = 0;
  for (const character of text) {
    const isLit = shapeOf(character);
    const columns = character in MARKS ? 3 : DIGIT_COLUMNS;
    for (let x = 0; x < columns; x++) {
      for (let y = 0; y < ROWS; y++) paths[isLit(x, y) ? 'lit' : 'unlit'] += `M${left + x} ${y}h0`;
    }
    left += columns + GAP_COLUMNS;
  }
  return { columns: left - GAP_COLUMNS, ...paths };
}
