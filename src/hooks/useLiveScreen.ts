import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { TimerName } from '../redux/liveTimer';
import { actHandsFree, liveScreenFocused, liveScreenLeft, TIMERS } from '../redux/slices/live';
import { activateKeepAwakeAsync, deactivateKeepAwake } from '../services/background/awake';
import { now, onReturnToApp } from '../services/clock/clock';
import { watchKeys, type KeyActions } from '../services/keyboard/keyboard';
import { useAppDispatch } from './useStore';

// A browser may refuse the wake lock; the timer is right without it.
const ignoreRefusal = (): void => undefined;

export function useAwakeWhileFocused(tag: string, wanted = true): void {
  useFocusEffect(
    useCallback(() => {
      if (!wanted) return;
      const stayAwake = (): void => void activateKeepAwakeAsync(tag).catch(ignoreRefusal);
      stayAwake();
      // A browser drops the lock whenever its tab is hidden.
      const stopWatching = onReturnToApp(stayAwake);
      return () => {
        stopWatching();
        deactivateKeepAwake(tag).catch(ignoreRefusal);
      };
    }, [tag, wanted]),
  );
}

/** While the screen has focus, flicks, the remote and the keyboard act on this timer. */
export function useLiveScreen(timer: TimerName): void {
  const dispatch = useAppDispatch();
  const keys = useRef<KeyActions>({
    ' ': () => dispatch(actHandsFree('toggle', now())),
    n: () => dispatch(actHandsFree('nextInterval', now())),
    r: () => dispatch(actHandsFree('resetShot', now())),
    u: () => dispatch(TIMERS[timer].undo()),
  });

  useFocusEffect(
    useCallback(() => {
      dispatch(liveScreenFocused(timer));
      const stopKeys = watchKeys(keys.current);
      return () => {
        stopKeys();
        dispatch(liveScreenLeft(timer));
      };
    }, [dispatch, timer]),
  );
}
