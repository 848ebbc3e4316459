import { createCueScheduler } from '../../domain/timer/cueScheduler';
import { callAfter, now, onReturnToApp } from '../../services/clock/clock';
import { prepareSounds } from '../../services/cues/sound';
import { announce } from '../announce';
import { TIMERS } from '../slices/live';
import type { AppStore } from '../store';
import type { FlickGate } from './flicks';
import { stopAll, watch, type Stop } from './watch';

export function driveCues(store: AppStore, flicks: FlickGate): Stop {
  prepareSounds();
  return stopAll(
    Object.values(TIMERS).flatMap(timer => {
      const { review, stop } = createCueScheduler({
        now,
        callAfter,
        cueAfter: at => timer.cueAfter(store.getState(), at),
        undecidedSince: () => flicks.undecidedSince(timer.name),
        play: cue => announce(cue, store.getState().settings),
        onBoundary: () => store.dispatch(timer.catchUp()),
      });
      return [
        watch(store, timer.select, review),
        flicks.onDecided(review),
        onReturnToApp(review),
        stop,
      ];
    }),
  );
}
