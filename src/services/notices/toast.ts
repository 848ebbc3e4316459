import Toast, { type ToastShowParams } from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastDetails {
  action?: ToastAction;
}

const NOTICE_MS = 2500;
const WITH_ACTION_MS = 6000;

let current: ToastShowParams | null = null;
let expiry: ReturnType<typeof setTimeout> | undefined;

export const drawToast = (): void =>
  current ? Toast.show({ ...current, autoHide: false }) : Toast.hide();

function show(toast: ToastShowParams | null): void {
  clearTimeout(expiry);
  current = toast;
  drawToast();
}

export const hideToast = (): void => show(null);

export function showNotice(text: string, action?: ToastAction): void {
  // A passing notice would hide the failure's Retry.
  if (current?.type === 'failure') return;
  show({ type: 'notice', text1: text, props: { action } });
  expiry = setTimeout(hideToast, action ? WITH_ACTION_MS : NOTICE_MS);
}

export function hideNotice(): void {
  if (current?.type === 'notice') hideToast();
}

/** Stays until it is answered or closed. */
export const showFailure = (text: string, action: ToastAction): void =>
  show({ type: 'failure', text1: text, props: { action } });
