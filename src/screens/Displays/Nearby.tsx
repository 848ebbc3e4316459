import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/Group';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { isSameAddress } from '../../domain/display/address';
import type { NamedAddress } from '../../domain/display/display';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../hooks/useStore';
import { addDisplay } from '../../redux/slices/displays';
import { Place } from './Place';

export const JoinWifiNotice = (): ReactElement => (
  <Notice
    icon={WifiOff}
    title="Join the pool WiFi network to find displays"
    detail="Timers keep running on this phone."
  />
);

// iOS tells an app nothing when local-network access is refused: the network just looks empty.
export function NoneFoundNotice(): ReactElement {
  const check = 'Check that each display is on, and on the same WiFi as this phone.';
  const allow = 'Then allow this app in Settings, under Privacy & Security, Local Network.';
  if (Platform.OS !== 'ios') return <Notice title="No displays found" detail={check} />;
  return (
    <Notice title="No displays found" detail={`${check} ${allow}`}>
      <Button label="Open settings" onPress={() => Linking.openSettings()} />
    </Notice>
  );
}

function FoundCard({ place }: { place: NamedAddress }): ReactElement {
  const dispatch = useAppDispatch();
  const add = useSave(`add ${place.name}`, () => dispatch(addDisplay(place)));
  return (
    <Card style={layout.wrap}>
      <Place place={place} />
      <Button label={`Add ${place.name}`} text="Add" icon={Plus} look="tinted" onPress={add} />
    </Card>
  );
}

interface NearbyProps {
  found: NamedAddress[];
  saved: NamedAddress[];
}

/** What the search has found that is not saved yet. */
export function Nearby({ found, saved }: NearbyProps): ReactElement {
  const unsaved = found.filter(place => !saved.some(display => isSameAddress(display, place)));
  if (unsaved.length === 0) {
    const title = saved.length === 0 ? 'Looking for displays' : 'Looking for more displays';
    return <Notice icon={Radar} tone="blue" title={title} />;
  }
  return (
    <>
      <SectionTitle>Found on this network</SectionTitle>
      {unsaved.map(place => (
        <FoundCard key={place.name} place={place} />
      ))}
    </>
  );
}
