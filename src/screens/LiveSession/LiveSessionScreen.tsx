import type { ReactElement } from 'react';
import { LiveFrame } from '../../components/live/LiveFrame';
import { useAskBeforeLeaving } from '../../components/live/useAskBeforeLeaving';
import { useAsk } from '../../components/useAsk';
import { isUnderWay, type Practice } from '../../domain/practice/practice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { practiceTimer } from '../../redux/slices/practice';
import { Finished } from './Finished';
import { Overview } from './Overview';
import { SessionControls } from './SessionControls';
import { StepPanel } from './StepPanel';

function Session({ practice }: { practice: Practice }): ReactElement {
  const dispatch = useAppDispatch();
  const { ask, dialog } = useAsk();
  useAskBeforeLeaving(ask, 'practice', isUnderWay(practice), () =>
    dispatch(practiceTimer.send({ type: 'end' })),
  );

  return (
    <LiveFrame
      timer="practice"
      flick={practice.phase === 'running' ? 'pause' : 'start'}
      doubleFlick="skip"
      controls={<SessionControls ask={ask} />}
    >
      <StepPanel practice={practice} />
      <Overview practice={practice} />
      {dialog}
    </LiveFrame>
  );
}

export function LiveSessionScreen(): ReactElement | null {
  const practice = useAppSelector(practiceTimer.select);
  if (!practice) return null;
  return practice.phase === 'finished' ? (
    <Finished practice={practice} />
  ) : (
    <Session practice={practice} />
  );
}
