import { putMatch } from '../../db/repositories/matches';
import { putSession } from '../../db/repositories/sessions';
import type { Stamped } from '../../domain/timer/machine';
import { wallTimeAt } from '../../services/clock/clock';
import { attempt } from '../../services/notices/retry';
import type { LiveTimer } from '../liveTimer';
import { matchTimer } from '../slices/match';
import { practiceTimer } from '../slices/practice';
import type { AppStore } from '../store';
import { stopAll, watch, type Listener, type Stop } from './watch';

function keepSaved<State extends Stamped & { id: string }, Command>(
  store: AppStore,
  timer: LiveTimer<State, Command>,
  put: (state: State, savedAt: number) => Promise<unknown>,
): Stop {
  // By id, so that a finished one that failed to save is not lost when the next one opens.
  const unsaved = new Map<string, { state: State; savedAt: number }>();

  async function saveAll(): Promise<void> {
    for (const [id, entry] of [...unsaved]) {
      await put(entry.state, entry.savedAt);
      if (unsaved.get(id) === entry) unsaved.delete(id);
    }
  }

  return watch(store, timer.select, state => {
    if (!state) return unsaved.clear();
    unsaved.set(state.id, { state, savedAt: wallTimeAt(state.at) });
    void attempt(`save the ${timer.name}`, saveAll);
  });
}

/** Saves on every command and boundary, so that a killed app resumes in the right place. */
export const driveSaving: Listener = store =>
  stopAll([keepSaved(store, practiceTimer, putSession), keepSaved(store, matchTimer, putMatch)]);
