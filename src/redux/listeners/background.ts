import { keepRunning } from '../../services/background/background';
import type { TimerName } from '../liveTimer';
import { TIMERS } from '../slices/live';
import type { RootState } from '../store';
import { stopAll, watch, type Listener } from './watch';

const NOTICES: Record<TimerName, string> = {
  practice: 'Practice in progress',
  match: 'Match in progress',
  stopwatch: 'Stopwatch open',
};

function selectNotice(root: RootState): string | null {
  const { screen } = root.live;
  const over =
    (screen === 'practice' && root.practice?.current.phase === 'finished') ||
    (screen === 'match' && root.match?.current.finished);
  // A stopped clock on an open screen counts: the remote may start it with the phone locked, and
  // Android lets no service start then.
  const timer =
    screen && !over ? TIMERS[screen] : Object.values(TIMERS).find(t => t.isRunning(root));
  return timer ? NOTICES[timer.name] : null;
}

export const driveBackground: Listener = store =>
  stopAll([watch(store, selectNotice, keepRunning), () => keepRunning(null)]);
