import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { formatDuration } from '../../domain/time/format';
import { SECOND } from '../../domain/time/units';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { TimerControls } from '../../redux/liveTimer';
import { now } from '../../services/clock/clock';
import { IconButton } from '../Button';
import { useAsk } from '../useAsk';
import { LiveButton } from './LiveButton';

/** Undoing an old Start is as drastic as Reset, and a splash can press this button too. */
const ASK_AFTER_MS = 30 * SECOND;

export const UndoButton = memo(function Undo({
  timer,
  small,
}: {
  timer: TimerControls;
  small?: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { ask, dialog } = useAsk();

  async function undo(): Promise<void> {
    const lastCommandAt = (): number =>
      dispatch((_, getState) => timer.lastCommandAt(getState()) ?? now());
    const at = lastCommandAt();
    const confirmed =
      now() - at <= ASK_AFTER_MS ||
      (await ask({
        title: `Undo what you did ${formatDuration(now() - at)} ago?`,
        detail: 'The clock goes to where it would be now without it.',
        choices: [{ answer: 'undo', label: 'Undo it', look: 'danger' }],
      }));
    // A flick may have come while the question was open.
    if (confirmed && at === lastCommandAt()) dispatch(timer.undo());
  }

  const button = {
    label: 'Undo',
    icon: Undo2,
    disabled: !useAppSelector(timer.canUndo),
    onPress: undo,
  };
  return (
    <>
      {small ? <IconButton {...button} /> : <LiveButton {...button} look="plain" />}
      {dialog}
    </>
  );
});
