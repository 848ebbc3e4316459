import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Group, Row } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectBluetoothFault, setupClosed, setupOpened } from '../../redux/slices/remote';
import { BluetoothNotice } from './BluetoothNotice';
import { MODEL_WORDS } from './modelWords';
import { NearbyButtons } from './NearbyButtons';
import { PairedButton } from './PairedButton';

export function RemoteSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const button = useAppSelector(root => root.remote.button);
  const fault = useAppSelector(selectBluetoothFault);

  useFocusEffect(
    useCallback(() => {
      dispatch(setupOpened());
      return () => void dispatch(setupClosed());
    }, [dispatch]),
  );

  return (
    <Screen title="Remote Setup">
      {fault && <BluetoothNotice fault={fault} />}
      {button ? (
        <PairedButton button={button} />
      ) : (
        <>
          {!fault && <NearbyButtons />}
          <Group title="Buttons that work">
            {Object.values(MODEL_WORDS).map(({ name, toWake }) => (
              <Row key={name} label={name} hint={toWake} />
            ))}
          </Group>
          <Notice
            tone="blue"
            title="Camera-shutter remotes cannot work"
            detail="The phone takes them for keyboards, and keeps their presses to itself."
          />
        </>
      )}
    </Screen>
  );
}
