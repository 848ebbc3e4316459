import Minus from 'lucide-react-native/icons/minus';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { LiveButton } from '../../components/live/LiveButton';
import { LiveControls } from '../../components/live/LiveControls';
import { UndoButton } from '../../components/live/UndoButton';
import {
  TEAM_NAMES,
  TEAMS,
  type Match,
  type MatchRules,
  type Team,
} from '../../domain/match/match';
import { formatSeconds } from '../../domain/time/format';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { matchTimer, openMatch } from '../../redux/slices/match';
import { useStyles } from './LiveMatchScreen.styles';

function ScoreButton({ team, by }: { team: Team; by: 1 | -1 }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <LiveButton
      label={`${TEAM_NAMES[team]} ${by > 0 ? '+1' : '−1'}`}
      text={TEAM_NAMES[team]}
      icon={by > 0 ? Plus : Minus}
      look="plain"
      onPress={() => dispatch(matchTimer.send({ type: 'score', team, by }))}
    />
  );
}

const SCORE_BUTTONS = TEAMS.flatMap(team =>
  ([-1, 1] as const).map(by => <ScoreButton key={team + by} team={team} by={by} />),
);

function ResetShotButton({
  type,
  ms,
}: {
  type: 'resetShot' | 'resetShortShot';
  ms: number;
}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <LiveButton
      label={`Shot ${formatSeconds(ms)}`}
      icon={TimerReset}
      onPress={() => dispatch(matchTimer.send({ type }))}
    />
  );
}

function StartButton(): ReactElement {
  const dispatch = useAppDispatch();
  const running = useAppSelector(matchTimer.isRunning);
  return (
    <LiveButton
      label={running ? 'Stop' : 'Start'}
      icon={running ? Square : Play}
      look="primary"
      onPress={() => dispatch(matchTimer.send({ type: running ? 'stop' : 'start' }))}
    />
  );
}

export const MatchControls = memo(function Controls({
  rules,
  finished,
}: {
  rules: MatchRules;
  finished: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <LiveControls tools={SCORE_BUTTONS}>
      {finished ? (
        <LiveButton
          label="New match"
          icon={Plus}
          look="primary"
          onPress={() => dispatch(openMatch())}
        />
      ) : (
        <>
          <ResetShotButton type="resetShortShot" ms={rules.shortShotClockMs} />
          <StartButton />
          <ResetShotButton type="resetShot" ms={rules.shotClockMs} />
        </>
      )}
    </LiveControls>
  );
});

export const TimeoutsAndUndo = memo(function Timeouts({
  timeoutsLeft,
  finished,
}: Pick<Match, 'timeoutsLeft' | 'finished'>): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [home, away] = TEAMS.map(team => (
    <Button
      label={`${TEAM_NAMES[team]} timeout, ${timeoutsLeft[team]} left`}
      text={`${TEAM_NAMES[team]} T/O (${timeoutsLeft[team]})`}
      look="tinted"
      maxTextScale={1.1}
      disabled={finished || timeoutsLeft[team] === 0}
      onPress={() => dispatch(matchTimer.send({ type: 'timeout', team }))}
      style={styles.timeout}
    />
  ));
  return (
    <View style={layout.row}>
      {home}
      <UndoButton timer={matchTimer} small />
      {away}
    </View>
  );
});
