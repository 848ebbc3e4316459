import type { Machine } from '../timer/machine';
import { advance, nextCue } from './advance';
import { apply, type PracticeCommand } from './commands';
import type { Practice } from './practice';

export const practiceMachine: Machine<Practice, PracticeCommand> = {
  advance,
  apply,
  nextCue,
  isRunning: practice => practice.phase === 'running',
};

/**
 * Picks up a practice that was saved `awayMs` ago. The swimmers did not stop when the app did, so
 * its clock has run on. If that would take it past the end, nobody knows how much was swum, and it
 * waits where it was last seen.
 */
export function resumePractice(saved: Omit<Practice, 'at'>, awayMs: number, at: number): Practice {
  if (saved.phase !== 'running') return { ...saved, at };
  const ranOn = advance({ ...saved, at: at - awayMs }, at);
  return ranOn.phase === 'finished' ? apply({ ...saved, at }, { type: 'pause' }) : ranOn;
}
