import type { DueCue, Machine, Stamped } from './machine';

const UNDO_DEPTH = 50;

/**
 * Commands are kept, not just applied, for two reasons: a flick is known only some time after it
 * happened and must slot in before later taps, and undo must leave the clock as if the command had
 * never come.
 */
export interface Journal<State, Command> {
  base: State;
  /** In order of arrival, which is not always the order of their stamps. */
  entries: Entry<Command>[];
}

export interface Entry<Command> extends Stamped {
  command: Command;
}

const byStamp = <Command>(entries: Entry<Command>[]): Entry<Command>[] =>
  [...entries].sort((a, b) => a.at - b.at);

export function stateAt<State extends Stamped, Command>(
  machine: Machine<State, Command>,
  { base, entries }: Journal<State, Command>,
  at: number,
): State {
  const until = Math.max(at, base.at);
  const last = byStamp(entries)
    .filter(entry => entry.at <= until)
    .reduce((state, entry) => machine.apply(machine.advance(state, entry.at), entry.command), base);
  return machine.advance(last, until);
}

/** Returns the same journal when the command does nothing, so that undo has no empty steps. */
export function record<State extends Stamped, Command>(
  machine: Machine<State, Command>,
  journal: Journal<State, Command>,
  { command, at }: Entry<Command>,
): Journal<State, Command> {
  const before = stateAt(machine, journal, at);
  if (machine.apply(before, command) === before) return journal;

  const entries = [...journal.entries, { command, at: before.at }];
  if (entries.length <= UNDO_DEPTH) return { base: journal.base, entries };
  const [oldest] = byStamp(entries);
  return {
    base: stateAt(machine, { base: journal.base, entries: [oldest] }, oldest.at),
    entries: entries.filter(entry => entry !== oldest),
  };
}

export const withoutLast = <State, Command>(
  journal: Journal<State, Command>,
): Journal<State, Command> => ({ base: journal.base, entries: journal.entries.slice(0, -1) });

/** The first cue after a moment, as the commands so far have left things. */
export function cueAfter<State extends Stamped, Command>(
  machine: Machine<State, Command>,
  journal: Journal<State, Command>,
  at: number,
): DueCue | null {
  const due = machine.nextCue(stateAt(machine, journal, at));
  const nextEntry = byStamp(journal.entries).find(entry => entry.at > at);
  const overtaken = nextEntry && (!due || nextEntry.at < due.at);
  return overtaken ? cueAfter(machine, journal, nextEntry.at) : due;
}
