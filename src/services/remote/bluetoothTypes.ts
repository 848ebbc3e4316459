import type { Advertisement, ConnectedProtocol, Edge } from '../../domain/remote/protocols';

export type RadioFault = 'off' | 'denied' | 'unsupported' | 'needsPhone';
export type RadioState = 'unknown' | 'on' | RadioFault;
export type ScanFault = 'locationOff' | 'scanFailed';
export type BluetoothFault = RadioFault | ScanFault;

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** Null once the scan works again. */
  onFault(fault: ScanFault | null): void;
}

export interface ConnectionListener {
  onEdge(edge: Edge): void;
  onLink(link: 'connected' | 'lost'): void;
}

/** Each watch goes on, through faults, until the function that it returns is called. */
export interface Bluetooth {
  watchRadio(options: { mayPrompt: boolean }, onState: (state: RadioState) => void): () => void;
  scan(listener: ScanListener): () => void;
  stayConnected(
    deviceId: string,
    protocol: ConnectedProtocol,
    listener: ConnectionListener,
  ): () => void;
  /** Opens the page of the system's settings that mends a fault. */
  openSettingsFor(fault: BluetoothFault): Promise<void>;
}
