import { Linking, Platform } from 'react-native';
import type { State } from 'react-native-ble-plx';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { onReturnToApp } from '../clock/clock';
import type { Bluetooth, BluetoothFault, RadioState } from './bluetoothTypes';
import { bleManager } from './manager';

const ANDROID_12 = 31;

const RADIO_STATES: Record<State, RadioState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

const ANDROID_SETTINGS_PAGES: Partial<Record<BluetoothFault, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** iOS reports a refusal as a state of the radio. Android's state ignores permissions. */
async function isPermitted(prompt: boolean): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  const needed =
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const statuses = await (prompt ? requestMultiple : checkMultiple)(needed);
  return needed.every(permission => statuses[permission] === 'granted');
}

export const watchRadio: Bluetooth['watchRadio'] = ({ mayPrompt }, onState) => {
  let stopped = false;
  let permitted: boolean | undefined;
  let radio: RadioState | undefined;

  function report(): void {
    if (stopped || permitted === undefined || radio === undefined) return;
    onState(permitted || radio === 'unsupported' ? radio : 'denied');
  }

  async function reviewPermission(prompt: boolean): Promise<void> {
    // A request fails when the app has no activity to show it in.
    permitted = await isPermitted(prompt).catch(() => false);
    report();
  }

  const subscription = bleManager().onStateChange(state => {
    radio = RADIO_STATES[state];
    report();
  }, true);
  void reviewPermission(mayPrompt);
  // The coach may be back from the system's settings.
  const stopReviewing = onReturnToApp(() => void reviewPermission(false));

  return () => {
    stopped = true;
    subscription.remove();
    stopReviewing();
  };
};

export const openSettingsFor: Bluetooth['openSettingsFor'] = fault => {
  // iOS lets an app open only its own page.
  const page = Platform.OS === 'android' && ANDROID_SETTINGS_PAGES[fault];
  return page ? Linking.sendIntent(page) : openSettings();
};
