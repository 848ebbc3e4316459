import type { PermissionStatus } from 'react-native-permissions';

export const { PERMISSIONS, RESULTS } = require('react-native-permissions/mock');

export const NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';

/** Each permission that the user was prompted for, in order. */
export const prompts: string[] = [];
export const openSettings = jest.fn(async () => {});

const statuses = new Map<string, PermissionStatus>();
const answers = new Map<string, PermissionStatus>();

/**
 * Sets what `check` reports, and what the user answers if prompted. Only `denied` prompts.
 * A permission that was never set is granted.
 */
export function setPermission(permission: string, status: PermissionStatus, answer = status) {
  statuses.set(permission, status);
  answers.set(permission, answer);
}

export function resetPermissions() {
  statuses.clear();
  answers.clear();
  prompts.length = 0;
  openSettings.mockClear();
}

function statusOf(permission: string) {
  if (permission.startsWith('ios.')) throw new Error(`The Podfile has no ${permission} handler`);
  return statuses.get(permission) ?? 'granted';
}

// Android's check cannot tell "blocked" from "denied"; only a request can.
export async function check(permission: string) {
  const status = statusOf(permission);
  return status === 'blocked' && permission.startsWith('android.') ? 'denied' : status;
}

export async function request(permission: string) {
  if (statusOf(permission) === 'denied') {
    prompts.push(permission);
    statuses.set(permission, answers.get(permission)!);
  }
  return statusOf(permission);
}

const forEach = (ask: typeof check) => async (permissions: string[]) =>
  Object.fromEntries(await Promise.all(permissions.map(async each => [each, await ask(each)])));

export const checkMultiple = forEach(check);
export const requestMultiple = forEach(request);

export const requestNotifications = async () => ({
  status: await request(NOTIFICATIONS),
  settings: {},
});
