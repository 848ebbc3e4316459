import type { ReactElement } from 'react';
import { LiveFrame } from '../../components/live/LiveFrame';
import { useAskBeforeLeaving } from '../../components/live/useAskBeforeLeaving';
import { useAsk } from '../../components/useAsk';
import { commandFor, type MatchCommand } from '../../domain/match/machine';
import { isMatchUnderWay, TEAM_NAMES, type Match } from '../../domain/match/match';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { matchTimer } from '../../redux/slices/match';
import { MatchControls, TimeoutsAndUndo } from './MatchControls';
import { ActiveFigure, ModeSwitcher } from './Scoreboard';

function hintFor(command: MatchCommand | null): string | null {
  if (!command) return null;
  if (command.type === 'score') return `${TEAM_NAMES[command.team]} +1`;
  return command.type === 'resetShot' ? 'reset shot' : command.type;
}

function LiveMatch({ match }: { match: Match }): ReactElement {
  const dispatch = useAppDispatch();
  const { ask, dialog } = useAsk();
  useAskBeforeLeaving(ask, 'match', isMatchUnderWay(match), () =>
    dispatch(matchTimer.send({ type: 'end' })),
  );

  return (
    <LiveFrame
      timer="match"
      over={match.finished}
      flick={hintFor(commandFor('flick', match))}
      doubleFlick={hintFor(commandFor('doubleFlick', match))}
      controls={<MatchControls rules={match.rules} finished={match.finished} />}
    >
      <ActiveFigure match={match} />
      <ModeSwitcher activeMode={match.mode} />
      <TimeoutsAndUndo timeoutsLeft={match.timeoutsLeft} finished={match.finished} />
      {dialog}
    </LiveFrame>
  );
}

export function LiveMatchScreen(): ReactElement | null {
  const match = useAppSelector(matchTimer.select);
  return match && <LiveMatch match={match} />;
}
