import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Calibrator, inRadS, PeakBars } from './Calibrator';
import { FlickPicture } from './FlickPicture';
import { useStyles } from './GestureSetupScreen.styles';

interface CalibrationCardProps {
  thresholdRadS: number | null;
  calibrating: boolean;
  setCalibrating(calibrating: boolean): void;
}

export function CalibrationCard({
  thresholdRadS,
  calibrating,
  setCalibrating,
}: CalibrationCardProps): ReactElement {
  const styles = useStyles();
  const [peaksRadS, setPeaksRadS] = useState<number[] | null>(null);

  function end(peaks: number[] | null): void {
    setPeaksRadS(peaks);
    setCalibrating(false);
  }

  // Once calibrated, the picture gives its room to the live test.
  if (thresholdRadS !== null && !calibrating) {
    return (
      <Card style={styles.half}>
        <Notice tone="green" icon={CircleCheck} title={`Calibrated to ${inRadS(thresholdRadS)}`} />
        {peaksRadS && <PeakBars peaksRadS={peaksRadS} />}
        <Button label="Calibrate again" look="tinted" onPress={() => setCalibrating(true)} />
      </Card>
    );
  }
  return (
    <Card style={styles.halves}>
      <View style={styles.half}>
        <FlickPicture />
        <AppText centred>
          Strap the phone along your forearm. With your arm still, twist your wrist fast, as you
          would turn a key, and straight back.
        </AppText>
      </View>
      <View style={[styles.half, styles.middle]}>
        {calibrating ? (
          <Calibrator onEnd={end} />
        ) : (
          <>
            <Button label="Calibrate" onPress={() => setCalibrating(true)} />
            <AppText variant="caption" muted centred>
              Three flicks show how hard you flick.
            </AppText>
          </>
        )}
      </View>
    </Card>
  );
}
