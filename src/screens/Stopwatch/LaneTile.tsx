import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tappable, type TappableProps } from '../../components/Tappable';
import { athleteTitle } from '../../domain/performance/athlete';
import { hasFinished, type Lane, type LaneCommand } from '../../domain/performance/stopwatch';
import { formatSwimTime } from '../../domain/performance/swimTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useColors } from '../../hooks/useTheme';
import { selectAthlete } from '../../redux/slices/athletes';
import { markLane } from '../../redux/slices/stopwatch';
import { useStyles } from './LaneTile.styles';

interface FaceProps {
  side: 'left' | 'right';
  tone: 'blue' | 'green' | null;
  text: string;
  /** A time, or the icon that stands in for one. */
  shows: number | LucideIcon;
}

function Face({ side, tone, text, shows: Shown }: FaceProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const paint = tone ? colors.tones[tone] : { soft: colors.card, text: colors.text };
  return (
    <View style={[styles.face, styles[side], { backgroundColor: paint.soft }]}>
      {typeof Shown === 'number' ? (
        <AppText variant="figure" color={paint.text} allowFontScaling={false} style={styles.time}>
          {formatSwimTime(Shown)}
        </AppText>
      ) : (
        <Shown size={24} color={paint.text} strokeWidth={2.2} />
      )}
      <AppText variant="label" color={paint.text} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {text}
      </AppText>
    </View>
  );
}

function LaneButton({
  side,
  tone,
  text,
  shows,
  ...press
}: FaceProps & TappableProps): ReactElement {
  return (
    <Tappable {...press} style={useStyles().half}>
      <Face side={side} tone={tone} text={text} shows={shows} />
    </Tappable>
  );
}

interface LaneTileProps {
  lane: Lane;
  running: boolean;
  canFinish: boolean;
  /** Two to a row. */
  paired: boolean;
}

export const LaneTile = memo(function Tile(props: LaneTileProps): ReactElement | null {
  const { lane, running, canFinish, paired } = props;
  const { athleteId, splitsMs } = lane;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isMeant = useTapGuard();
  const athlete = useAppSelector(root => selectAthlete(root, athleteId));
  if (!athlete) return null;
  const who = athleteTitle(athlete);

  const send = (type: LaneCommand['type']) => () => {
    // A finish counts even straight after a split, which was then a slip of the thumb.
    if (isMeant() || type === 'finish') dispatch(markLane({ type, athleteId }));
  };

  return (
    <View style={[styles.lane, paired && styles.paired]}>
      {hasFinished(lane) ? (
        <>
          <LaneButton
            side="left"
            tone={null}
            label={`Undo the finish of ${who}`}
            text="Undo"
            shows={Undo2}
            onPress={send('unfinish')}
          />
          <View
            accessible
            aria-label={`${who}: ${formatSwimTime(lane.finishMs)}`}
            style={styles.half}
          >
            <Face side="right" tone="green" text="Done" shows={lane.finishMs} />
          </View>
        </>
      ) : (
        <>
          <LaneButton
            side="left"
            tone={null}
            label={`Split ${who}`}
            text={splitsMs.length > 0 ? `Split ${splitsMs.length}` : 'Split'}
            shows={splitsMs.at(-1) ?? Repeat}
            disabled={!running}
            onPress={send('split')}
          />
          <LaneButton
            side="right"
            tone="blue"
            label={`Finish ${who}`}
            text="Finish"
            shows={Flag}
            disabled={!canFinish}
            onPress={send('finish')}
          />
        </>
      )}
      <View aria-hidden style={styles.band}>
        <AppText
          variant="label"
          centred
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.name}
        >
          {athlete.capNumber ? `${athlete.capNumber} · ${athlete.name}` : athlete.name}
        </AppText>
      </View>
    </View>
  );
});
