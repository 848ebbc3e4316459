import type { Subscription } from 'react-native-ble-plx';
import { SECOND } from '../../domain/time/units';
import { callAfter } from '../clock/clock';
import type { Bluetooth } from './bluetoothTypes';
import { bleManager, bytesOf } from './manager';

/** An attempt succeeds as soon as the button is in range, so most of the time one is open. */
const CONNECT_TIMEOUT_MS = 10 * SECOND;
const RETRY_AFTER_MS = SECOND;
const ZERO = btoa('\0');

const ignore = (): void => undefined;

/** One connection at a time, so that the end of the last cannot cut off the next. */
let turn: Promise<void> = Promise.resolve();

export const stayConnected: Bluetooth['stayConnected'] = (deviceId, protocol, listener) => {
  const manager = bleManager();
  const { service, characteristic } = protocol.notifies;
  let stopped = false;
  /** Ends whichever wait is under way. */
  let interrupt: () => unknown = ignore;

  // Rejects when the link is already down.
  const disconnect = (): Promise<unknown> => manager.cancelDeviceConnection(deviceId).catch(ignore);

  function silenceAlarms(): void {
    for (const alarm of protocol.alarms) {
      // A tag has one of these, or neither.
      manager
        .writeCharacteristicWithResponseForDevice(
          deviceId,
          alarm.service,
          alarm.characteristic,
          ZERO,
        )
        .catch(ignore);
    }
  }

  async function listenUntilLost(): Promise<void> {
    let subscriptions: Subscription[] = [];
    await new Promise<void>(end => {
      interrupt = end;
      subscriptions = [
        manager.onDeviceDisconnected(deviceId, () => end()),
        manager.monitorCharacteristicForDevice(deviceId, service, characteristic, (error, sent) => {
          if (error || stopped) return end();
          protocol.edgesIn(bytesOf(sent?.value ?? '')).forEach(edge => listener.onEdge(edge));
        }),
      ];
      silenceAlarms();
      listener.onLink('connected');
    });
    subscriptions.forEach(subscription => subscription.remove());
  }

  async function connectAndListen(): Promise<void> {
    interrupt = disconnect;
    await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    if (stopped) return;
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    // Other gadgets advertise an iTag's service too, and must never show as ready.
    const offered = await manager.characteristicsForDevice(deviceId, service);
    if (!stopped && offered.some(({ uuid }) => uuid === characteristic)) await listenUntilLost();
  }

  function takeTurn(): void {
    turn = turn.then(async () => {
      if (stopped) return;
      // Every failure has the same remedy: drop the link and try again.
      await connectAndListen().catch(ignore);
      await disconnect();
      if (stopped) return;
      interrupt = callAfter(RETRY_AFTER_MS, takeTurn);
      listener.onLink('lost');
    });
  }

  takeTurn();
  return () => {
    stopped = true;
    interrupt();
  };
};
