import type { Cue } from '../cue/signal';

/** A command or a state, with its moment on the monotonic clock in whole milliseconds. */
export interface Stamped {
  at: number;
}

export interface DueCue extends Stamped {
  cue: Cue;
}

/** What a coach can do without touching the screen: two flicks, and the remote's actions. */
export type HandsFreeAction = 'flick' | 'doubleFlick' | 'toggle' | 'resetShot' | 'nextInterval';

/** The rules of one timer. A state says how much was left at its `at`; it never ticks. */
export interface Machine<State extends Stamped, Command> {
  /** The state at a later moment, had no command come. */
  advance(state: State, at: number): State;
  /** Acts at the state's own moment. Returns the same object when the command does nothing. */
  apply(state: State, command: Command): State;
  /** The first cue after the state's moment. Every boundary has one. */
  nextCue(state: State): DueCue | null;
  isRunning(state: State): boolean;
}

/** Warnings only announce; every other cue marks a boundary, where the state changes. */
export const isBoundary = (cue: Cue): boolean => cue !== 'warning' && cue !== 'lastWarning';
