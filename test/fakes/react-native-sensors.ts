// Only the native module is faked: the library's own JavaScript, as patched, runs on top of it.
import { DeviceEventEmitter, NativeModules } from 'react-native';

let isPresent = true;
let isOn = false;
let intervalMs = 0;
let intervalAtStartMs = 0;

const nativeGyroscope = {
  isAvailable: () => (isPresent ? Promise.resolve(null) : Promise.reject(new Error('No sensor'))),
  setUpdateInterval: (ms: number) => (intervalMs = ms),
  startUpdates: () => {
    isOn = true;
    intervalAtStartMs = intervalMs;
  },
  stopUpdates: () => (isOn = false),
  addListener: () => {},
  removeListeners: () => {},
};
NativeModules.RNSensorsGyroscope = nativeGyroscope;

// The library asks once and keeps the answer; tests need to change it.
const native = require('react-native-sensors/src/rnsensors');
jest.mock('react-native-sensors/src/rnsensors', () => ({
  ...jest.requireActual('react-native-sensors/src/rnsensors'),
  __esModule: true,
  isAvailable: () => require('react-native').NativeModules.RNSensorsGyroscope.isAvailable(),
}));

export const { gyroscope } = require('react-native-sensors/src/sensors').default;
export const { isAvailable, setUpdateInterval: setUpdateIntervalForType } = native;

/** Emits one sample, if the sensor is on. */
export function turn(x: number, y: number, z: number, wallMs = Date.now()) {
  if (isOn) DeviceEventEmitter.emit('RNSensorsGyroscope', { x, y, z, timestamp: wallMs });
}

export function setGyroscopePresent(present: boolean) {
  isPresent = present;
}

export const isGyroscopeOn = () => isOn;

/** Android fixes the rate when the sensor starts. */
export const gyroscopeIntervalMs = () => intervalAtStartMs;
