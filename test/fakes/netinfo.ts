// Only the native module is faked: the library's own JavaScript, with its probe, runs on top of it.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/** With `wifiWithoutInternet`, the phone has joined WiFi but keeps mobile data as its default. */
type Network = 'wifi' | 'wifiWithoutInternet' | 'cellular' | 'none';

let network: Network = 'wifi';

export const hasWifi = () => network.startsWith('wifi');
const defaultType = () => (network === 'wifiWithoutInternet' ? 'cellular' : network);

function stateOf(type = defaultType()) {
  const ios = Platform.OS === 'ios';
  const noAddress = ios ? '0.0.0.0' : undefined;
  return {
    type,
    isConnected: network !== 'none' && (!ios || type === defaultType()),
    // iOS leaves this to the probe.
    ...(!ios && { isInternetReachable: network !== 'none' && type === defaultType() }),
    details: type === 'wifi' ? { ipAddress: hasWifi() ? '192.168.1.9' : noAddress } : {},
  };
}

NativeModules.RNCNetInfo = {
  getCurrentState: async type => stateOf(type),
  configure() {},
  addListener() {},
  removeListeners() {},
};

/** Only a change of the default network raises an event. */
export function setNetwork(next: Network) {
  const was = defaultType();
  network = next;
  if (defaultType() !== was) DeviceEventEmitter.emit('netInfo.networkStatusDidChange', stateOf());
}

export default require('@react-native-community/netinfo').default;
