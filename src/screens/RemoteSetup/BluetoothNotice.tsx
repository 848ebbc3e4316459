import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { showNotice } from '../../services/notices/toast';
import { bluetooth } from '../../services/remote/bluetooth';
import type { BluetoothFault } from '../../services/remote/bluetoothTypes';

const WORDS: Record<BluetoothFault, { title: string; detail: string; inSettings?: true }> = {
  off: {
    title: 'Bluetooth is off',
    detail: 'Turn it on to use a remote.',
    inSettings: true,
  },
  denied: {
    title: 'Bluetooth permission is denied',
    detail:
      'Allow Bluetooth for Polo Timer in the phone’s settings. Android calls it Nearby devices, or Location on older phones.',
    inSettings: true,
  },
  locationOff: {
    title: 'Location is off',
    detail:
      'This version of Android finds Bluetooth buttons only while Location is on. The app never reads where you are.',
    inSettings: true,
  },
  scanFailed: {
    title: 'The phone could not look for buttons',
    detail: 'Trying again. If this stays, turn Bluetooth off and on.',
  },
  unsupported: {
    title: 'This device has no Bluetooth LE',
    detail: 'Use flicks or the buttons on screen.',
  },
  needsPhone: {
    title: 'A remote needs the phone app',
    detail: 'In the browser, Space starts and stops, N skips and R resets the shot clock.',
  },
};

export function BluetoothNotice({ fault }: { fault: BluetoothFault }): ReactElement {
  const { inSettings, ...words } = WORDS[fault];
  const openSettings = (): Promise<void> =>
    bluetooth.openSettingsFor(fault).catch(() => showNotice('Open the phone’s Settings app.'));
  return (
    <Notice icon={BluetoothOff} {...words}>
      {inSettings && <Button label="Open settings" onPress={openSettings} />}
    </Notice>
  );
}
