import { currentStep } from '../../domain/practice/practice';
import { actionFor, hasPress, type PressKind } from '../../domain/remote/button';
import { createPressReader } from '../../domain/remote/pressReader';
import type { Broadcast, Edge } from '../../domain/remote/protocols';
import { callAfter, now } from '../../services/clock/clock';
import { confirm } from '../slices/gestures';
import { actHandsFree } from '../slices/live';
import { practiceTimer } from '../slices/practice';
import { pressTried } from '../slices/remote';
import type { AppStore, RootState } from '../store';
import type { CueGate } from './cues';
import { stopAll, watch } from './watch';

export interface Presses extends CueGate {
  onEdge(edge: Edge): void;
  onBroadcast(broadcast: Broadcast): void;
}

function selectInShotDrill(root: RootState): boolean {
  const practice = practiceTimer.select(root);
  return practice !== null && currentStep(practice).kind === 'shotDrill';
}

function selectWouldAct(root: RootState, press: PressKind): boolean {
  const { button, setup } = root.remote;
  const { screen } = root.live;
  if (!button) return false;
  // Remote Setup names every press, mapped or not.
  if (setup) return hasPress(button.model, press);
  switch (actionFor(button, press)) {
    case 'toggle':
      return true;
    case 'resetShot':
      return screen === 'match' || (screen === 'practice' && selectInShotDrill(root));
    case 'nextInterval':
      return screen === 'practice';
    case 'none':
      return false;
  }
}

/** Turns what the paired button sends into commands for the active timer. */
export function drivePresses(store: AppStore): Presses {
  const waiting = new Set<() => void>();
  const onDecided = (): void => waiting.forEach(call => call());
  let lastPacketId: number | null = null;

  function onPress(press: PressKind, at: number): void {
    const { button, setup } = store.getState().remote;
    const action = button ? actionFor(button, press) : 'none';
    if (setup) {
      store.dispatch(confirm(press === 'single' ? 'start' : 'skip'));
      store.dispatch(pressTried(press));
    } else if (action !== 'none') {
      store.dispatch(actHandsFree(action, at));
    }
    onDecided();
  }

  const reader = createPressReader({
    now,
    callAfter,
    expects: press => selectWouldAct(store.getState(), press),
    onPress,
  });

  // A press belongs to the screen that it began on.
  const stopWatching = watch(
    store,
    root => root.live.screen,
    () => {
      reader.dropUndecided();
      onDecided();
    },
  );

  return {
    onEdge: reader.push,
    onBroadcast({ packetId, press }) {
      if (packetId === lastPacketId) return;
      lastPacketId = packetId;
      if (press) onPress(press, now());
    },
    undecidedSince: timer =>
      store.getState().live.screen === timer ? reader.undecidedSince() : null,
    onDecided(call) {
      waiting.add(call);
      return () => waiting.delete(call);
    },
    stop: stopAll([stopWatching, reader.dropUndecided]),
  };
}
