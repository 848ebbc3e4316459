import { axisAt, move, together, type Dice, type Motion } from './motion';

/** Where in the cycle a move begins, its share of the cycle, and its angle in radians. */
type Phase = [from: number, length: number, angle: number];

interface Stroke {
  cycleMs: [low: number, high: number];
  /** About the forearm, about the shoulder, and about the elbow. */
  twists: Phase[];
  sweeps: Phase[];
  bends: Phase[];
}

// prettier-ignore
const STROKES = {
  freestyle: {
    cycleMs: [1100, 2400],
    twists: [[0.2, 0.2, 0.5], [0.56, 0.16, 1.5], [0.72, 0.2, -1.8], [0.93, 0.07, -0.2]],
    sweeps: [[0.2, 0.45, 2.9], [0.62, 0.38, 2.9]],
    bends: [[0.25, 0.2, 0.9], [0.45, 0.2, -0.9], [0.65, 0.17, 1.1], [0.82, 0.18, -1.1]],
  },
  backstroke: {
    cycleMs: [1400, 2800],
    twists: [[0.1, 0.2, -0.8], [0.38, 0.12, 1.4], [0.5, 0.14, -1.5], [0.7, 0.22, 1.6]],
    sweeps: [[0.03, 0.47, 2.6], [0.52, 0.48, 3.1]],
    bends: [[0.1, 0.2, 1.2], [0.3, 0.2, -1.3]],
  },
  // The glide leaves the arm still for nearly half of the cycle.
  breaststroke: {
    cycleMs: [1300, 2600],
    twists: [[0, 0.18, -0.6], [0.24, 0.15, 1.9], [0.39, 0.18, -1.4]],
    sweeps: [[0.12, 0.2, 1.2], [0.32, 0.2, -1.2]],
    bends: [[0, 0.2, -0.6], [0.22, 0.17, 1.4], [0.39, 0.2, -0.8]],
  },
  butterfly: {
    cycleMs: [1100, 2000],
    twists: [[0.1, 0.2, 0.7], [0.48, 0.15, -1.4], [0.63, 0.2, 1.3], [0.88, 0.12, -0.6]],
    sweeps: [[0.15, 0.45, 2.9], [0.65, 0.3, 1]],
    bends: [[0.25, 0.17, 1], [0.42, 0.18, -1], [0.6, 0.38, 2.8]],
  },
} satisfies Record<string, Stroke>;

type StrokeName = keyof typeof STROKES;
export const STROKE_NAMES = Object.keys(STROKES) as StrokeName[];

/** One swimmer's arm, from rest at `fromMs` until the cycle that passes `toMs`. */
export function modelSwim(
  { between, oneOf }: Dice,
  name: StrokeName,
  fromMs: number,
  toMs: number,
): Motion {
  const { cycleMs, twists, sweeps, bends }: Stroke = STROKES[name];
  const usualMs = between(...cycleMs);
  const around = between(0, 2 * Math.PI);
  const arm = oneOf([-1, 1]);
  const habits = [
    { phases: twists, axis: axisAt(between(0, 0.3), between(0, 2 * Math.PI)) },
    { phases: sweeps, axis: axisAt(between(1.3, 1.85), around) },
    { phases: bends, axis: axisAt(between(1.3, 1.85), around + Math.PI / 2) },
  ].flatMap(({ phases, axis }) =>
    phases.map(([from, length, angle]) => ({
      from: from + between(-0.03, 0.03),
      length: length * between(0.7, 1.2),
      angle: arm * angle * between(0.7, 1.25),
      axis,
    })),
  );

  const moves: Motion[] = [];
  for (let startMs = fromMs; startMs < toMs;) {
    const thisMs = usualMs * between(0.93, 1.07);
    for (const { from, length, angle, axis } of habits) {
      const lengthMs = length * thisMs * between(0.9, 1.1);
      // A move's mean rate is 0.56 of its peak.
      const peakRadS = (between(0.85, 1.15) * angle * 1000) / (0.56 * lengthMs);
      moves.push(move({ fromMs: startMs + from * thisMs, lengthMs, peakRadS, axis }));
    }
    startMs += thisMs;
  }
  return together(...moves);
}
