import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { TimerControls } from '../../redux/liveTimer';
import { LiveButton } from './LiveButton';

export const UndoButton = memo(function Undo({ timer }: { timer: TimerControls }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <LiveButton
      label="Undo"
      icon={Undo2}
      look="plain"
      disabled={!useAppSelector(timer.canUndo)}
      onPress={() => dispatch(timer.undo())}
    />
  );
});
