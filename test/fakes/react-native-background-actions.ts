// Only the native module is faked: the library's own JavaScript runs on top of it.
// On Android start() resolves first, and the service begins a little later.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

type StartOutcome = 'begins' | 'waits' | 'fails' | 'isSilentlyRefused';

export const service = {
  /** The running service's notice, or null. */
  notice: null as string | null,
  starts: 0,
  hasCrashed: false,
};

let outcome: StartOutcome = 'begins';
let begin: (() => void) | null = null;

export function setStartOutcome(next: StartOutcome) {
  outcome = next;
}

/** Lets a service that `waits` begin. */
export const beginService = () => begin?.();

/** iOS ends the background time. */
export function expire() {
  service.notice = null;
  DeviceEventEmitter.emit('expiration');
}

function startOnAndroid({ taskName, taskDesc, foregroundServiceType }) {
  if (outcome === 'fails') throw new Error('startForegroundService() not allowed');
  // Android 14 needs a type, and a second start stops a service that has yet to begin.
  if (!foregroundServiceType?.length || begin) service.hasCrashed = true;
  if (outcome === 'isSilentlyRefused') return;
  begin = () => {
    begin = null;
    service.notice = taskDesc;
    AppRegistry.startHeadlessTask(service.starts, taskName, {});
  };
  if (outcome === 'begins') setTimeout(beginService);
}

NativeModules.RNBackgroundActions = {
  addListener() {},
  removeListeners() {},

  async start(options) {
    service.starts++;
    if (Platform.OS === 'android') startOnAndroid(options);
    else service.notice = options.taskDesc;
  },

  // Android posts the notice whether or not a service runs.
  updateNotification: async ({ taskDesc }) => void (service.notice = taskDesc),

  async stop() {
    // "Context.startForegroundService() did not then call Service.startForeground()"
    if (begin) service.hasCrashed = true;
    service.notice = null;
  },
};

export default require('react-native-background-actions/src/index').default;
