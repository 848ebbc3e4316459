import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MIN_LIVE_SIZE, RunningDigits } from '../../components/live/Digits';
import { useLandscape } from '../../hooks/useLandscape';
import { drillTitle } from '../../domain/performance/drill';
import { hasFinished, hasStarted, type Stopwatch } from '../../domain/performance/stopwatch';
import { TIME_LIMIT_MS } from '../../domain/performance/swimTime';
import { formatElapsed } from '../../domain/time/format';
import { MINUTE } from '../../domain/time/units';
import { useStyles } from './StopwatchScreen.styles';

/** Beside the lanes there is no room for tenths as well as a second digit of minutes. */
const formatBeside = (ms: number): string =>
  formatElapsed(ms, ms < 10 * MINUTE ? 'tenths' : 'seconds');

function statusOf(watch: Stopwatch): string {
  if (watch.running) return 'Running';
  if (!hasStarted(watch)) return 'Ready';
  if (watch.elapsedMs >= TIME_LIMIT_MS) return 'Stopped at 60 min';
  return watch.lanes.some(hasFinished) ? 'Not saved yet' : 'Stopped';
}

export function Clock({ watch }: { watch: Stopwatch }): ReactElement {
  const styles = useStyles();
  const landscape = useLandscape();
  const { at, elapsedMs, running, drill } = watch;
  return (
    <View style={[styles.clock, landscape && styles.clockBeside]}>
      <RunningDigits
        testID="time"
        reading={{ at, ms: elapsedMs, rate: running ? 1 : 0 }}
        precision="tenths"
        format={landscape ? formatBeside : formatElapsed}
        size={MIN_LIVE_SIZE}
      />
      <AppText
        variant="label"
        muted
        centred
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.status}
      >
        {statusOf(watch)}
        {drill && ` · ${drillTitle(drill)}`}
      </AppText>
    </View>
  );
}
