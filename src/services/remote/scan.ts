import { BleErrorCode, ScanMode, type BleError, type Device } from 'react-native-ble-plx';
import type { Advertisement } from '../../domain/remote/protocols';
import { MINUTE, SECOND } from '../../domain/time/units';
import { now } from '../clock/clock';
import type { Bluetooth, ScanFault, ScanListener } from './bluetoothTypes';
import { bleManager, bytesOf } from './manager';

/** Android allows five starts in 30 s, so a scan stops or starts again only at a review. */
const REVIEW_EVERY_MS = 7 * SECOND;
/** Android quietly starves a scan that has run for ten minutes or more. */
const RENEW_AFTER_MS = 4 * MINUTE;

const listeners = new Set<ScanListener>();
let reviews: ReturnType<typeof setInterval> | undefined;
/** Null after an error, which ends a scan. */
let runningSince: number | null = null;
let fault: ScanFault | null = null;

function report(next: ScanFault | null): void {
  if (!fault && !next) return;
  fault = next;
  listeners.forEach(listener => listener.onFault(next));
}

function onError({ errorCode }: BleError): void {
  runningSince = null;
  report(errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'scanFailed');
}

function onDevice({ id, localName, name, serviceUUIDs, serviceData }: Device): void {
  const advertisement: Advertisement = {
    deviceId: id,
    name: localName ?? name,
    services: serviceUUIDs ?? [],
    serviceData: Object.fromEntries(
      Object.entries(serviceData ?? {}).map(([service, data]) => [service, bytesOf(data)]),
    ),
  };
  report(null);
  listeners.forEach(listener => listener.onAdvertisement(advertisement));
}

// With the radio off there is nothing to stop.
const stop = (): void =>
  void bleManager()
    .stopDeviceScan()
    .catch(() => undefined);

function start(): void {
  // The library would otherwise keep the last scan's listener too.
  stop();
  runningSince = now();
  // Unfiltered: Android's filter misses a Shelly, whose UUID is only in its service data.
  const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
  bleManager()
    .startDeviceScan(null, options, (error, device) => {
      if (error) onError(error);
      else if (device) onDevice(device);
    })
    .catch(onError);
}

function review(): void {
  if (listeners.size === 0) {
    clearInterval(reviews);
    reviews = undefined;
    fault = null;
    stop();
  } else if (runningSince === null || now() - runningSince >= RENEW_AFTER_MS) {
    start();
  } else {
    report(null);
  }
}

export const scan: Bluetooth['scan'] = listener => {
  listeners.add(listener);
  listener.onFault(fault);
  if (reviews === undefined) {
    reviews = setInterval(review, REVIEW_EVERY_MS);
    start();
  }
  return () => {
    listeners.delete(listener);
    listener.onFault(null);
  };
};
