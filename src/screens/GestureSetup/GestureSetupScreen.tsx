import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips, optionsFrom } from '../../components/Chips';
import { Group, Row, SwitchRow } from '../../components/Group';
import { NO_SENSOR_NOTE } from '../../components/live/GestureIndicator';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { GestureProfile, Sensitivity } from '../../domain/gesture/profile';
import { useAwakeWhileFocused } from '../../hooks/useLiveScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changeGestureProfile } from '../../redux/slices/gestures';
import { Calibrator, inRadS, PeakBars } from './Calibrator';
import { FlickPicture } from './FlickPicture';
import { LiveTest } from './LiveTest';

const SENSITIVITY_OPTIONS = optionsFrom<Sensitivity>({
  low: 'Low',
  medium: 'Medium',
  high: 'High',
});

export function GestureSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(root => root.gestures.profile);
  const sensorAvailable = useAppSelector(root => root.gestures.sensorAvailable);
  const [calibrating, setCalibrating] = useState(false);
  const [peaksRadS, setPeaksRadS] = useState<number[] | null>(null);
  const change = (changed: Partial<GestureProfile>): void =>
    dispatch(changeGestureProfile(changed));
  useAwakeWhileFocused('gestureSetup', sensorAvailable);

  function endCalibration(peaks: number[] | null): void {
    setPeaksRadS(peaks);
    setCalibrating(false);
  }

  if (!sensorAvailable) {
    return (
      <Screen title="Gesture Setup">
        <Notice title={NO_SENSOR_NOTE} />
      </Screen>
    );
  }

  const { thresholdRadS } = profile;
  return (
    <Screen title="Gesture Setup">
      <Card>
        <FlickPicture />
        <AppText centred>
          Strap the phone along your forearm. With your arm still, twist your wrist fast, as you
          would turn a key, and straight back.
        </AppText>
        {calibrating ? (
          <Calibrator onEnd={endCalibration} />
        ) : (
          <>
            {peaksRadS && <PeakBars peaksRadS={peaksRadS} />}
            {thresholdRadS !== null && (
              <Notice
                tone="green"
                icon={CircleCheck}
                title={`Calibrated to ${inRadS(thresholdRadS)}`}
              />
            )}
            <Button
              label={thresholdRadS === null ? 'Calibrate' : 'Calibrate again'}
              look={thresholdRadS === null ? 'primary' : 'tinted'}
              onPress={() => setCalibrating(true)}
            />
          </>
        )}
      </Card>
      {!calibrating && <LiveTest profile={profile} />}
      <Group title="Gestures">
        <Row
          label="Sensitivity"
          hint="High takes softer flicks; low ignores more of your other movements."
          stacked
        >
          <Chips
            label="Sensitivity"
            options={SENSITIVITY_OPTIONS}
            value={profile.sensitivity}
            onChange={sensitivity => change({ sensitivity })}
          />
        </Row>
        <SwitchRow
          label="One flick"
          hint="Starts and stops"
          value={profile.toggleEnabled}
          onChange={toggleEnabled => change({ toggleEnabled })}
        />
        <SwitchRow
          label="Double flick"
          hint="Skips an interval or resets the shot clock. With this off, one flick acts at once."
          value={profile.resetEnabled}
          onChange={resetEnabled => change({ resetEnabled })}
        />
      </Group>
    </Screen>
  );
}
