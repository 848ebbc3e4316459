import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { requestNotifications } from 'react-native-permissions';
import { THEMES } from '../../constants/theme';

/** Android reports no refusal: a service that has not begun by now is taken as refused. */
const START_TIMEOUT_MS = 5000;

let wantedNotice: string | null = null;
/** Null while the service is not running. */
let shownNotice: string | null = null;
let hasAskedToNotify = false;
let pendingWork: Promise<void> = Promise.resolve();

// Resolves only once the task runs, because stopping a service before then crashes Android.
function startService(notice: string): Promise<void> {
  let timeout: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timeout = setTimeout(() => reject(new Error('The service was refused')), START_TIMEOUT_MS);
    // The task does no work. While it is pending, JavaScript timers keep firing.
    function stayPending(): Promise<void> {
      // Noted here, so that a service that begins after the timeout is stopped too.
      shownNotice = notice;
      resolve();
      reconcile();
      return new Promise(() => {});
    }
    BackgroundService.start(stayPending, {
      taskName: 'clock',
      taskTitle: 'Polo Timer',
      taskDesc: notice,
      taskIcon: { name: 'ic_notification', type: 'drawable' },
      color: THEMES.highContrast.header,
      foregroundServiceType: ['connectedDevice'],
    }).catch(reject);
  }).finally(() => clearTimeout(timeout));
}

// The service runs whatever the answer is; a refusal only hides its notice.
async function askToNotify(): Promise<void> {
  if (hasAskedToNotify || Platform.OS !== 'android') return;
  hasAskedToNotify = true;
  await requestNotifications();
  if (shownNotice !== null) shownNotice = '';
  reconcile();
}

async function applyWantedNotice(): Promise<void> {
  const notice = wantedNotice;
  if (notice === shownNotice) return;
  if (notice === null) {
    await BackgroundService.stop();
  } else if (shownNotice === null) {
    await startService(notice);
    askToNotify().catch(() => {});
  } else {
    await BackgroundService.updateNotification({ taskDesc: notice });
  }
  shownNotice = notice;
}

// One step at a time. A failed step is tried again at the next change or return to the app.
function reconcile(): void {
  pendingWork = pendingWork.then(applyWantedNotice).catch(() => {});
}

AppState.addEventListener('change', state => {
  if (state === 'active') reconcile();
});

// iOS grants about 30 s in the background for each start.
BackgroundService.on('expiration', () => {
  shownNotice = null;
});

/** Keeps cues and displays going while the phone is locked. Null lets the app sleep again. */
export function keepRunning(notice: string | null): void {
  wantedNotice = notice;
  reconcile();
}
