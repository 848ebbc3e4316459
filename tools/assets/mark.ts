// The app's mark: a stopwatch with a water polo ball for a face, afloat. It is drawn on Android's
// icon grid of 108, inside the circle of 66 that no launcher crops.
import { THEMES } from '../../src/constants/theme';
import type { Shape } from './picture';

export const BRAND = THEMES.highContrast.header;
const WHITE = '#FFFFFF';
const INK = THEMES.highContrast.text;
const BALL = THEMES.dark.tones.amber.strong;
const SEAM = THEMES.highContrast.tones.amber.strong;
const WATER = THEMES.dark.tones.sky.strong;

const FACE = 'M36.5,51 a17.5,17.5 0 1 0 35,0 a17.5,17.5 0 1 0 -35,0 Z';
const BUTTONS = 'M49.5,26.5 h9 M54,27 v6 M67.5,37.5 l2.8,-2.8';
const SEAMS = 'M47,35.5 q-9,15.5 0,31 M61,35.5 q9,15.5 0,31';
const HAND = 'M54,51 l7,-7';
const HUB = 'M51.4,51 a2.6,2.6 0 1 0 5.2,0 a2.6,2.6 0 1 0 -5.2,0 Z';
const WAVE = 'M36,77 q4.5,-4 9,0 q4.5,4 9,0 q4.5,-4 9,0 q4.5,4 9,0';
const LINE = 3.4;

export const MARK: Shape[] = [
  { path: FACE, fill: BALL },
  { path: SEAMS, stroke: SEAM, width: 1.2 },
  { path: `${FACE} ${BUTTONS}`, stroke: WHITE, width: LINE },
  { path: HAND, stroke: INK, width: 2.8 },
  { path: HUB, fill: INK },
  { path: WAVE, stroke: WATER, width: LINE },
];

/** For where the system keeps only the shape: notifications and themed icons. */
export const OUTLINE: Shape[] = [
  { path: [FACE, BUTTONS, HAND, WAVE].join(' '), stroke: WHITE, width: 4.4 },
];

export const SQUARE: Shape = { path: 'M0,0 h108 v108 h-108 Z', fill: BRAND };
export const DISC: Shape = { path: 'M18,54 a36,36 0 1 0 72,0 a36,36 0 1 0 -72,0 Z', fill: BRAND };
