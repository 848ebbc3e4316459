import * as v from 'valibot';
import type { Stopwatch } from './stopwatch';

export interface StoredStopwatch {
  watch: Omit<Stopwatch, 'at'>;
  /** The time of day that the watch is true for. */
  savedAt: number;
}

const ms = v.pipe(v.number(), v.integer(), v.minValue(0));

export const storedStopwatchSchema: v.GenericSchema<unknown, StoredStopwatch> = v.object({
  savedAt: v.number(),
  watch: v.object({
    id: v.string(),
    running: v.boolean(),
    elapsedMs: ms,
    sinceStartMs: v.nullable(ms),
    sinceAllInMs: v.nullable(ms),
    drill: v.nullable(v.object({ name: v.string(), distanceM: v.nullable(v.number()) })),
    lanes: v.array(
      v.object({ athleteId: v.string(), splitsMs: v.array(ms), finishMs: v.nullable(ms) }),
    ),
  }),
});
