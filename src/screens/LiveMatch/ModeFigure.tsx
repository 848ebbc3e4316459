import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Digits, RunningDigits, type DigitsLook } from '../../components/live/Digits';
import { visibleShotMs, type Match, type MatchMode } from '../../domain/match/match';
import { formatCountdown, formatSeconds, type Precision } from '../../domain/time/format';
import { MINUTE } from '../../domain/time/units';
import { useRunningMs } from '../../hooks/useRunningMs';
import { wallTimeAt } from '../../services/clock/clock';

const BLANK_SHOT_CLOCK = '––';

const scoreOf = ({ score }: Match): string => `${score.home}–${score.away}`;

/** The widest text that a mode will show, to size its type by. */
export const widestText = (match: Match, precision: Precision): string =>
  ({
    shotClock: '00',
    gameTime: formatCountdown(match.rules.periodLengthMs, precision),
    score: scoreOf(match),
    currentTime: '00:00',
  })[match.mode];

function TimeOfDay({ at, ...look }: DigitsLook & { at: number }): ReactElement {
  const wallMs = useRunningMs({ at, ms: wallTimeAt(at), rate: 1 }, MINUTE);
  return <Digits text={dayjs(wallMs).format('HH:mm')} {...look} />;
}

export interface ModeFigureProps extends DigitsLook {
  match: Match;
  mode: MatchMode;
  precision?: Precision;
}

export function ModeFigure({ match, mode, precision, ...look }: ModeFigureProps): ReactElement {
  const { at, gameMs } = match;
  const rate = match.running ? -1 : 0;
  const shotMs = visibleShotMs(match);
  if (mode === 'currentTime') return <TimeOfDay at={at} {...look} />;
  if (mode === 'score') return <Digits text={scoreOf(match)} {...look} />;
  if (mode === 'gameTime') {
    return <RunningDigits reading={{ at, ms: gameMs, rate }} precision={precision} {...look} />;
  }
  if (shotMs === null) return <Digits text={BLANK_SHOT_CLOCK} {...look} />;
  return <RunningDigits reading={{ at, ms: shotMs, rate }} format={formatSeconds} {...look} />;
}
