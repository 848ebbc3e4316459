// Behaves as Android does: start() resolves first, and the service begins a little later.

type StartOutcome = 'begins' | 'waits' | 'fails' | 'isSilentlyRefused';

export const service = {
  /** The running service's notice, or null. */
  notice: null as string | null,
  starts: 0,
  hasCrashed: false,
};

let outcome: StartOutcome = 'begins';
let isRunning = false;
let begin: (() => void) | null = null;
let onExpiration = () => {};

export function setStartOutcome(next: StartOutcome) {
  outcome = next;
}

/** Lets a service that `waits` begin. */
export const beginService = () => begin?.();

/** iOS ends the background time. */
export function expire() {
  service.notice = null;
  onExpiration();
}

export default {
  on(_event: 'expiration', listener: () => void) {
    onExpiration = listener;
  },

  async start(task: () => Promise<void>, options) {
    service.starts++;
    if (outcome === 'fails') throw new Error('startForegroundService() not allowed');
    // Android 14 needs a type, and a second start stops a service that has yet to begin.
    if (!options.foregroundServiceType?.length || begin) service.hasCrashed = true;
    isRunning = true;
    if (outcome === 'isSilentlyRefused') return;
    begin = () => {
      begin = null;
      service.notice = options.taskDesc;
      void task().then(() => this.stop());
    };
    if (outcome === 'begins') void Promise.resolve().then(beginService);
  },

  async updateNotification({ taskDesc }) {
    if (!isRunning) throw new Error('A BackgroundAction must be running');
    if (service.notice !== null) service.notice = taskDesc;
  },

  async stop() {
    // "Context.startForegroundService() did not then call Service.startForeground()"
    if (begin) service.hasCrashed = true;
    isRunning = false;
    service.notice = null;
  },
};
