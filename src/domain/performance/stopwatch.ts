import type { Machine } from '../timer/machine';

export interface Stopwatch {
  at: number;
  running: boolean;
  elapsedMs: number;
}

export type StopwatchCommand = { type: 'start' | 'stop' };

export const newStopwatch = (at: number): Stopwatch => ({ at, running: false, elapsedMs: 0 });

export const stopwatchMachine: Machine<Stopwatch, StopwatchCommand> = {
  advance: (watch, at) => ({
    ...watch,
    at,
    elapsedMs: watch.elapsedMs + (watch.running ? at - watch.at : 0),
  }),
  apply: (watch, { type }) =>
    watch.running === (type === 'start') ? watch : { ...watch, running: !watch.running },
  nextCue: () => null,
  isRunning: watch => watch.running,
};
