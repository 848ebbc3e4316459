import type { Bluetooth } from './bluetoothTypes';
import { stayConnected } from './connection';
import { openSettingsFor, watchRadio } from './radio';
import { scan } from './scan';

export const bluetooth: Bluetooth = { watchRadio, scan, stayConnected, openSettingsFor };
