import { BleManager } from 'react-native-ble-plx';

let manager: BleManager | undefined;

/** Made on first use, because making it is what prompts for Bluetooth on iOS. */
export const bleManager = (): BleManager => (manager ??= new BleManager());

export const bytesOf = (base64: string): Uint8Array =>
  Uint8Array.from(atob(base64), character => character.charCodeAt(0));
