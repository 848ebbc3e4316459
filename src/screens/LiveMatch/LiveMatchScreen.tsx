import type { ReactElement } from 'react';
import { Following, useTimerFact } from '../../components/live/Following';
import type { SelectHints } from '../../components/live/GestureIndicator';
import { LiveFrame } from '../../components/live/LiveFrame';
import { useAskBeforeLeaving } from '../../components/live/useAskBeforeLeaving';
import { useAsk } from '../../components/useAsk';
import { commandFor, type MatchCommand } from '../../domain/match/machine';
import { isMatchUnderWay, TEAM_NAMES } from '../../domain/match/match';
import { useAppDispatch } from '../../hooks/useStore';
import { matchTimer } from '../../redux/slices/match';
import { MatchControls, TimeoutsAndUndo } from './MatchControls';
import { ActiveFigure, ModeSwitcher } from './Scoreboard';

function hintFor(command: MatchCommand | null): string | null {
  if (!command) return null;
  if (command.type === 'score') return `${TEAM_NAMES[command.team]} +1`;
  return command.type === 'resetShot' ? 'reset shot' : command.type;
}

const selectHints: SelectHints = root => {
  const match = matchTimer.select(root);
  return {
    flick: match && hintFor(commandFor('flick', match)),
    doubleFlick: match && hintFor(commandFor('doubleFlick', match)),
  };
};

export function LiveMatchScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { ask, dialog } = useAsk();
  const over = useTimerFact(matchTimer, match => match.finished);
  useAskBeforeLeaving(ask, 'match', useTimerFact(matchTimer, isMatchUnderWay), () =>
    dispatch(matchTimer.send({ type: 'end' })),
  );

  return (
    <LiveFrame
      timer="match"
      over={over}
      selectHints={selectHints}
      controls={
        <Following timer={matchTimer}>
          {({ rules, finished }) => <MatchControls rules={rules} finished={finished} />}
        </Following>
      }
    >
      <Following timer={matchTimer}>
        {match => (
          <>
            <ActiveFigure match={match} />
            <ModeSwitcher activeMode={match.mode} />
            <TimeoutsAndUndo timeoutsLeft={match.timeoutsLeft} finished={match.finished} />
          </>
        )}
      </Following>
      {dialog}
    </LiveFrame>
  );
}
