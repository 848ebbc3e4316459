import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { SelectHints } from '../../components/live/GestureIndicator';
import { LiveButton } from '../../components/live/LiveButton';
import { LiveFrame } from '../../components/live/LiveFrame';
import { canFinish, canStart, type Stopwatch } from '../../domain/performance/stopwatch';
import { useAppSelector } from '../../hooks/useStore';
import { useTapGuard } from '../../hooks/useTapGuard';
import { stopwatchTimer } from '../../redux/slices/stopwatch';
import { Clock } from './Clock';
import { HeatSetUp } from './HeatSetUp';
import { LaneTile } from './LaneTile';
import { SaveSheet } from './SaveSheet';
import { StopwatchControls } from './StopwatchControls';
import { useStyles } from './StopwatchScreen.styles';

/** As many rows as the smallest phone shows without scrolling. */
const ROWS_IN_SIGHT = 3;

function Lanes({ watch }: { watch: Stopwatch }): ReactElement {
  const styles = useStyles();
  return (
    // A bounce would take a wet, sliding tap for a scroll.
    <ScrollView bounces={false} style={styles.lanes} contentContainerStyle={styles.grid}>
      {watch.lanes.map(lane => (
        <LaneTile
          key={lane.athleteId}
          lane={lane}
          running={watch.running}
          canFinish={canFinish(watch)}
          paired={watch.lanes.length > ROWS_IN_SIGHT}
        />
      ))}
    </ScrollView>
  );
}

const selectHints: SelectHints = root => {
  const watch = stopwatchTimer.select(root);
  return {
    flick: watch?.running ? 'stop' : watch && canStart(watch) ? 'start' : null,
    doubleFlick: null,
  };
};

export function StopwatchScreen(): ReactElement | null {
  const watch = useAppSelector(stopwatchTimer.select);
  const [step, setStep] = useState<'timing' | 'settingUp' | 'saving'>('timing');
  const setUp = (): void => setStep('settingUp');
  const isMeant = useTapGuard();
  function backToTiming(): void {
    // Start appears where Done or Save was just tapped.
    isMeant();
    setStep('timing');
  }
  if (!watch) return null;
  if (step === 'settingUp') return <HeatSetUp watch={watch} onClose={backToTiming} />;

  return (
    <>
      <LiveFrame
        timer="stopwatch"
        selectHints={selectHints}
        controls={
          <StopwatchControls
            watch={watch}
            isMeant={isMeant}
            onSetUp={setUp}
            onSave={() => setStep('saving')}
          />
        }
      >
        <Clock watch={watch} />
        {watch.lanes.length > 0 ? (
          <Lanes watch={watch} />
        ) : (
          <LiveButton
            label="Choose athletes and a drill"
            icon={Users}
            look="quiet"
            onPress={setUp}
          />
        )}
      </LiveFrame>
      {step === 'saving' && <SaveSheet watch={watch} onClose={backToTiming} />}
    </>
  );
}
