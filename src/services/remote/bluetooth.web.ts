import type { Bluetooth } from './bluetoothTypes';

const nothingToStop = (): void => undefined;

export const bluetooth: Bluetooth = {
  watchRadio(_options, onState) {
    onState('needsPhone');
    return nothingToStop;
  },
  scan: () => nothingToStop,
  stayConnected: () => nothingToStop,
  openSettingsFor: async () => undefined,
};
