import { driveBackground } from './background';
import { driveCues } from './cues';
import { driveDisplays } from './displays';
import { driveFlicks } from './flicks';
import { driveRemote } from './remote';
import { driveSaving } from './saving';
import { driveStopwatchSaving } from './stopwatch';
import { stopAll, type Listener } from './watch';

/** In order of urgency: each hears of a change before the next. */
const AFTER_CUES = [driveDisplays, driveSaving, driveStopwatchSaving, driveRemote, driveBackground];

export const startListeners: Listener = store => {
  const flicks = driveFlicks(store);
  const stopCues = driveCues(store, flicks);
  return stopAll([stopCues, flicks.stop, ...AFTER_CUES.map(drive => drive(store))]);
};
