import { now } from '../clock/clock';
import type { GyroscopeListener } from './listener';

/** The Generic Sensor API, which TypeScript's DOM library leaves out. */
declare class Gyroscope extends EventTarget {
  constructor(options: { frequency: number });
  x: number;
  y: number;
  z: number;
  /** On the clock of `performance.now()`. */
  timestamp: number;
  start(): void;
  stop(): void;
}

function openSensor(onActivate: () => void, onError: () => void): Gyroscope | undefined {
  // Only Chromium has the class, and it throws where a page's policy forbids sensors.
  try {
    const sensor = new Gyroscope({ frequency: 50 });
    sensor.addEventListener('activate', onActivate);
    sensor.addEventListener('error', onError);
    sensor.start();
    return sensor;
  } catch {
    queueMicrotask(onError);
    return undefined;
  }
}

export function hasGyroscope(): Promise<boolean> {
  return new Promise(resolve => {
    const sensor = openSensor(
      () => {
        sensor?.stop();
        resolve(true);
      },
      () => resolve(false),
    );
  });
}

export function watchGyroscope(listener: GyroscopeListener): () => void {
  let previous = -Infinity;
  const sensor = openSensor(
    () => {},
    () => listener.onUnavailable(),
  );
  sensor?.addEventListener('reading', () => {
    const ageMs = Math.max(0, Math.round(performance.now() - sensor.timestamp));
    previous = Math.max(previous, now() - ageMs);
    listener.onSample(previous, sensor.x, sensor.y, sensor.z);
  });
  return () => sensor?.stop();
}
