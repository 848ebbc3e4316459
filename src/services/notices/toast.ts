import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastDetails {
  action?: ToastAction;
}

const NOTICE_MS = 2500;
const WITH_ACTION_MS = 6000;

/** While a failure shows, passing notices would hide its Retry. */
let failureShowing = false;

export function showNotice(text: string, action?: ToastAction): void {
  if (failureShowing) return;
  const visibilityTime = action ? WITH_ACTION_MS : NOTICE_MS;
  Toast.show({ type: 'notice', text1: text, props: { action }, visibilityTime });
}

export function hideNotice(): void {
  if (!failureShowing) Toast.hide();
}

/** Stays until it is answered or closed. */
export function showFailure(text: string, action: ToastAction): void {
  failureShowing = true;
  Toast.show({ type: 'failure', text1: text, props: { action }, autoHide: false });
}

export function hideToast(): void {
  failureShowing = false;
  Toast.hide();
}
