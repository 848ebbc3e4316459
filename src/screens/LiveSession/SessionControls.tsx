import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, type ReactElement } from 'react';
import { LiveButton } from '../../components/live/LiveButton';
import { LiveControls } from '../../components/live/LiveControls';
import { UndoButton } from '../../components/live/UndoButton';
import type { Ask } from '../../components/useAsk';
import { ADJUSTMENT_MS, type PracticeCommand } from '../../domain/practice/commands';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { practiceTimer, startPractice } from '../../redux/slices/practice';

function StartButton(): ReactElement {
  const dispatch = useAppDispatch();
  const running = useAppSelector(practiceTimer.isRunning);
  return (
    <LiveButton
      label={running ? 'Pause' : 'Start'}
      icon={running ? Pause : Play}
      look="primary"
      onPress={() => dispatch(running ? practiceTimer.send({ type: 'pause' }) : startPractice())}
    />
  );
}

export const SessionControls = memo(function Controls({ ask }: { ask: Ask }): ReactElement {
  const dispatch = useAppDispatch();
  const send = (command: PracticeCommand) => () => dispatch(practiceTimer.send(command));

  async function reset(): Promise<void> {
    const answer = await ask({
      title: 'Reset the practice?',
      detail: 'It stops and goes back to the first interval.',
      choices: [{ answer: 'reset', label: 'Reset practice', look: 'danger' }],
    });
    if (answer) dispatch(practiceTimer.send({ type: 'reset' }));
  }

  return (
    <LiveControls
      tools={[
        <LiveButton
          key="back"
          label="Back"
          icon={SkipBack}
          look="plain"
          onPress={send({ type: 'back' })}
        />,
        <UndoButton key="undo" timer={practiceTimer} />,
        <LiveButton
          key="less"
          label="Take off 15 s"
          text="15 s"
          icon={Minus}
          look="plain"
          onPress={send({ type: 'adjust', byMs: -ADJUSTMENT_MS })}
        />,
        <LiveButton
          key="more"
          label="Add 15 s"
          text="15 s"
          icon={Plus}
          look="plain"
          onPress={send({ type: 'adjust', byMs: ADJUSTMENT_MS })}
        />,
      ]}
    >
      <LiveButton label="Reset" icon={RotateCcw} onPress={reset} />
      <StartButton />
      <LiveButton label="Skip" icon={SkipForward} onPress={send({ type: 'skip' })} />
    </LiveControls>
  );
});
