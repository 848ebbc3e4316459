import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout';
import { liveSizeFor } from '../../components/live/Digits';
import { useLandscape } from '../../hooks/useLandscape';
import { Tappable } from '../../components/Tappable';
import { SPACE } from '../../constants/theme';
import { MATCH_MODES, MODE_NAMES, type Match, type MatchMode } from '../../domain/match/match';
import { useBoxSize } from '../../hooks/useBoxSize';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useColors } from '../../hooks/useTheme';
import { matchTimer } from '../../redux/slices/match';
import { useStyles } from './LiveMatchScreen.styles';
import { ModeFigure, widestText } from './ModeFigure';

const OTHER_CLOCK_SIZE = 72;

/** Follows the match by itself, so that a goal does not render the buttons around it. */
function SmallFigure({ mode, color }: { mode: MatchMode; color: string }): ReactElement | null {
  const match = useAppSelector(matchTimer.select);
  return match && <ModeFigure testID={mode} match={match} mode={mode} size={30} color={color} />;
}

/** Every figure at once. A tap makes one the active mode, which is then shown large. */
export const ModeSwitcher = memo(function Modes({
  activeMode,
}: {
  activeMode: MatchMode;
}): ReactElement {
  const styles = useStyles();
  const { onPrimary, text } = useColors();
  const dispatch = useAppDispatch();
  return (
    <View role="radiogroup" aria-label="Mode" style={styles.modes}>
      {MATCH_MODES.map(mode => {
        const active = mode === activeMode;
        const color = active ? onPrimary : text;
        return (
          <Tappable
            key={mode}
            role="radio"
            aria-checked={active}
            label={MODE_NAMES[mode]}
            onPress={() => dispatch(matchTimer.send({ type: 'mode', mode }))}
            style={[styles.mode, active && styles.activeMode]}
          >
            <SmallFigure mode={mode} color={color} />
            <AppText color={color} allowFontScaling={false} style={styles.modeName}>
              {MODE_NAMES[mode]}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
});

export function ActiveFigure({ match }: { match: Match }): ReactElement {
  const styles = useStyles();
  const { width, height, onLayout } = useBoxSize();
  const precision = useAppSelector(root => root.settings.clockPrecision);
  const { period, rules, running, finished, mode } = match;
  const landscape = useLandscape();
  const otherClock = mode === 'gameTime' ? 'shotClock' : 'gameTime';
  const size = liveSizeFor(widestText(match, precision), width - SPACE.sm, height - SPACE.sm);
  return (
    <View style={[styles.panel, running ? styles.running : styles.stopped]}>
      <View style={styles.facts}>
        <AppText variant="label" maxFontSizeMultiplier={1.15} style={layout.fill}>
          {finished
            ? 'Match finished'
            : `Period ${period}/${rules.periods} · ${running ? 'Running' : 'Stopped'}`}
        </AppText>
        {!landscape && <ModeFigure match={match} mode={otherClock} size={OTHER_CLOCK_SIZE} />}
      </View>
      <View onLayout={onLayout} style={[layout.fill, layout.centre]}>
        <ModeFigure testID="time" match={match} mode={mode} precision={precision} size={size} />
      </View>
    </View>
  );
}
