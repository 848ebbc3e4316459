let keepRunning, system, permissions, returnToApp;

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function launch(os) {
  jest.resetModules();
  const { AppState, Platform } = require('react-native');
  Platform.OS = os;
  system = require('react-native-background-actions');
  permissions = require('react-native-permissions');
  ({ keepRunning } = require('./background'));
  returnToApp = () => AppState.addEventListener.mock.calls.at(-1)[1]('active');
}

async function show(notice) {
  keepRunning(notice);
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers();
  launch('android');
});
afterEach(() => expect(system.service.hasCrashed).toBe(false));

test('a notice starts the service, another updates it, and null stops it', async () => {
  await show('Sprint');
  expect(system.service.notice).toBe('Sprint');
  await show('Rest');
  expect(system.service).toMatchObject({ notice: 'Rest', starts: 1 });
  await show(null);
  expect(system.service.notice).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [[null], null],
  [[null, 'Rest'], 'Rest'],
  [[null, 'Rest', null], null],
])('%j while the service is still starting ends as %j', async (notices, expected) => {
  system.setStartOutcome('waits');
  for (const notice of ['Sprint', ...notices]) await show(notice);
  system.beginService();
  await settle();
  expect(system.service).toMatchObject({ notice: expected, starts: 1 });
});

test.each(['fails', 'isSilentlyRefused'])(
  'a start that %s is made again on return to the app, and not before',
  async outcome => {
    system.setStartOutcome(outcome);
    await show('Sprint');
    await settle(60000);
    expect(system.service).toMatchObject({ notice: null, starts: 1 });
    system.setStartOutcome('begins');
    returnToApp();
    await settle();
    expect(system.service.notice).toBe('Sprint');
  },
);

test('a service that begins after it was given up on is still stopped', async () => {
  system.setStartOutcome('waits');
  for (const notice of ['Sprint', null]) await show(notice);
  await settle(6000);
  system.beginService();
  await settle();
  expect(system.service).toMatchObject({ notice: null, starts: 1 });
});

test('the service runs when notifications are refused, and asks only once', async () => {
  permissions.setPermission(permissions.NOTIFICATIONS, 'denied');
  for (const notice of ['Sprint', null, 'Rest']) await show(notice);
  expect(system.service.notice).toBe('Rest');
  expect(permissions.prompts).toEqual([permissions.NOTIFICATIONS]);
});

test('iOS asks for no permission, and gets fresh background time after a return', async () => {
  launch('ios');
  permissions.setPermission(permissions.NOTIFICATIONS, 'denied');
  await show('Sprint');
  system.expire();
  returnToApp();
  await settle();
  expect(system.service).toMatchObject({ notice: 'Sprint', starts: 2 });
  expect(permissions.prompts).toEqual([]);
});
