import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Group, LinkRow, Row } from '../../components/Group';
import { withDefaultActions } from '../../domain/remote/button';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useColors } from '../../hooks/useTheme';
import { changeRemote } from '../../redux/slices/remote';
import { MODEL_WORDS } from './modelWords';

export function NearbyButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const nearby = useAppSelector(root => root.remote.setup?.found);
  return (
    <Group title="Nearby">
      {nearby?.map(found => (
        <LinkRow
          key={found.deviceId}
          label={`Pair ${found.name}`}
          hint={MODEL_WORDS[found.model].name}
          icon={Bluetooth}
          onPress={() => dispatch(changeRemote(withDefaultActions(found)))}
        />
      ))}
      <Row label="Looking for buttons…" hint="Hold yours near the phone and press it.">
        <ActivityIndicator aria-hidden color={useColors().primary} />
      </Row>
    </Group>
  );
}
