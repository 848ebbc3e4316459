import {
  newStopwatch,
  stopwatchMachine,
  type Stopwatch,
  type StopwatchCommand,
} from '../../domain/performance/stopwatch';
import { now } from '../../services/clock/clock';
import { createLiveTimer, type LiveTimer } from '../liveTimer';
import type { AppThunk } from '../store';

export const stopwatchTimer: LiveTimer<Stopwatch, StopwatchCommand> = createLiveTimer('stopwatch', {
  machine: stopwatchMachine,
  commandFor(action, watch): StopwatchCommand | null {
    if (action !== 'flick' && action !== 'toggle') return null;
    return { type: watch.running ? 'stop' : 'start' };
  },
  startsAtTone: command => command.type === 'start',
});

export const loadStopwatch = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(stopwatchTimer.open(newStopwatch(now())));
};
