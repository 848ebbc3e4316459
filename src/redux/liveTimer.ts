import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { Confirmation } from '../domain/cue/signal';
import { cueAfter, record, stateAt, withoutLast, type Journal } from '../domain/timer/journal';
import type { DueCue, HandsFreeAction, Machine, Stamped } from '../domain/timer/machine';
import { now } from '../services/clock/clock';
import { announce } from './announce';
import type { AppThunk, RootState } from './store';

export type TimerName = 'practice' | 'match' | 'stopwatch';

export type TimerSlice<State, Command> = {
  journal: Journal<State, Command>;
  /** As of the last command or boundary. What a clock shows now is calculated from it. */
  current: State;
} | null;

/** What the listeners need from a timer, whichever it is. */
export interface TimerControls {
  name: TimerName;
  /** Changes whenever the timer does. */
  select(root: RootState): Stamped | null;
  isRunning(root: RootState): boolean;
  canUndo(root: RootState): boolean;
  /** The stamp of the command that undo would take back. */
  lastCommandAt(root: RootState): number | undefined;
  cueAfter(root: RootState, at: number): DueCue | null;
  /** Brings `current` up to the present, past a boundary. */
  catchUp(): AppThunk;
  undo(): AppThunk;
  handsFree(action: HandsFreeAction, at: number): AppThunk;
}

export interface LiveTimer<State extends Stamped, Command> extends TimerControls {
  reducer: Reducer<TimerSlice<State, Command>>;
  select(root: RootState): State | null;
  /** The state at any moment, whether or not the store has caught up. */
  selectAt(root: RootState, at: number): State | null;
  /** Replaces the timer, and its undo history. Null closes it. */
  open(state: State | null): AppThunk;
  send(command: Command): AppThunk;
}

interface TimerRules<State extends Stamped, Command> {
  machine: Machine<State, Command>;
  /** `state` is as it was at the action's stamp. */
  commandFor(action: HandsFreeAction, state: State, root: RootState): Command | null;
  /** Stamps a command at its tone instead of at the flick or press. */
  startsAtTone?(command: Command): boolean;
}

/** The one path from a button, flick, remote press or key to a timer's next state. */
export function createLiveTimer<State extends Stamped, Command>(
  name: TimerName,
  { machine, commandFor, startsAtTone }: TimerRules<State, Command>,
): LiveTimer<State, Command> {
  type Slice = TimerSlice<State, Command>;
  const changed = createAction(`${name}/changed`, (payload: Slice) => ({ payload }));
  const sliceOf = (root: RootState): Slice => root[name] as Slice;

  const update =
    (change: (journal: Journal<State, Command>) => Journal<State, Command>): AppThunk =>
    (dispatch, getState) => {
      const slice = sliceOf(getState());
      if (!slice) return;
      const journal = change(slice.journal);
      dispatch(changed({ journal, current: stateAt(machine, journal, now()) }));
    };

  const run =
    (command: Command, at: number, otherwise: Confirmation | null): AppThunk =>
    (dispatch, getState) => {
      const slice = sliceOf(getState());
      if (!slice) return;
      const journal = record(machine, slice.journal, { command, at });
      if (journal === slice.journal) return;
      const [was, is] = [slice.journal, journal].map(j =>
        machine.isRunning(stateAt(machine, j, at)),
      );
      const confirmation = was === is ? otherwise : is ? 'start' : 'stop';
      // Sound first: the dispatch renders the screen.
      if (confirmation) announce(confirmation, getState().settings);
      dispatch(update(() => journal));
    };

  const selectAt = (root: RootState, at: number): State | null => {
    const slice = sliceOf(root);
    return slice && stateAt(machine, slice.journal, at);
  };

  return {
    name,
    reducer: (slice = null, action) => (changed.match(action) ? action.payload : slice),
    select: root => sliceOf(root)?.current ?? null,
    selectAt,
    isRunning(root) {
      const slice = sliceOf(root);
      return slice !== null && machine.isRunning(slice.current);
    },
    canUndo: root => Boolean(sliceOf(root)?.journal.entries.length),
    lastCommandAt: root => sliceOf(root)?.journal.entries.at(-1)?.at,
    cueAfter(root, at) {
      const slice = sliceOf(root);
      return slice && cueAfter(machine, slice.journal, at);
    },
    open: state => dispatch => {
      dispatch(changed(state && { journal: { base: state, entries: [] }, current: state }));
    },
    catchUp: () => update(journal => journal),
    undo: () => update(withoutLast),
    send: command => run(command, now(), null),
    handsFree: (action, at) => (dispatch, getState) => {
      const state = selectAt(getState(), at);
      const command = state && commandFor(action, state, getState());
      if (command) dispatch(run(command, startsAtTone?.(command) ? now() : at, 'skip'));
    },
  };
}
