import { gyroscope, isAvailable, setUpdateIntervalForType } from 'react-native-sensors';
import type { GyroscopeListener } from './listener';
import { createSampleClock } from './sampleClock';

/** Android may deliver a tenth fewer samples than asked for; this still leaves 50 a second. */
const SAMPLE_INTERVAL_MS = 16;

export const hasGyroscope = (): Promise<boolean> =>
  isAvailable('gyroscope').then(
    () => true,
    () => false,
  );

/** Streams samples until the returned function is called. */
export function watchGyroscope(listener: GyroscopeListener): () => void {
  const toMonotonic = createSampleClock();
  setUpdateIntervalForType('gyroscope', SAMPLE_INTERVAL_MS);
  const subscription = gyroscope.subscribe({
    next: ({ timestamp, x, y, z }) => listener.onSample(toMonotonic(timestamp), x, y, z),
    error: () => listener.onUnavailable(),
  });
  return () => subscription.unsubscribe();
}
