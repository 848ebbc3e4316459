// Only the native module is faked, and it sends nothing. The library's own JavaScript runs on top.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const announced = new Map();
let scanningFor: string | null = null;
let allowed = true;

function report(service) {
  // A refused permission raises no error: the network just looks empty.
  if (!allowed || scanningFor !== '_polotimer._tcp.local.') return;
  DeviceEventEmitter.emit('RNZeroconfFound', { name: service.name });
  if (service.addresses) DeviceEventEmitter.emit('RNZeroconfResolved', service);
  else DeviceEventEmitter.emit('RNZeroconfError', 'NSNetServicesErrorCode = "-72007"');
}

NativeModules.RNZeroconf = {
  scan(type: string, protocol: string, domain: string) {
    scanningFor = `_${type}._${protocol}.${domain}`;
    void Promise.resolve().then(() => announced.forEach(report));
  },
  stop: () => (scanningFor = null),
};

export const isScanning = () => scanningFor !== null;

/** With no addresses, the service is found but never resolves. */
export function announce(name: string, addresses?: string[], port = 8080) {
  announced.set(name, { name, host: `${name}.local.`, addresses, port, txt: {} });
  report(announced.get(name));
}

export function withdraw(name: string) {
  announced.delete(name);
  if (isScanning()) DeviceEventEmitter.emit('RNZeroconfRemove', { name });
}

export function allowLocalNetwork(allow: boolean) {
  allowed = allow;
}

export function resetZeroconf() {
  announced.clear();
  allowed = true;
}

export default require('react-native-zeroconf').default;
