/** Each model reports a press in its own way. */
export type RemoteModel = 'itag' | 'nordic' | 'shelly';

export const PRESS_KINDS = ['single', 'double', 'long'] as const;
export type PressKind = (typeof PRESS_KINDS)[number];

export const REMOTE_ACTIONS = ['toggle', 'resetShot', 'nextInterval', 'none'] as const;
export type RemoteAction = (typeof REMOTE_ACTIONS)[number];

export interface FoundButton {
  deviceId: string;
  name: string;
  model: RemoteModel;
}

export type RemoteButton = FoundButton & Record<`${PressKind}Action`, RemoteAction>;

/** Holding an iTag switches it off. */
export const hasPress = (model: RemoteModel, press: PressKind): boolean =>
  press !== 'long' || model !== 'itag';

export const actionFor = (button: RemoteButton, press: PressKind): RemoteAction =>
  button[`${press}Action`];

export const withDefaultActions = (found: FoundButton): RemoteButton => ({
  ...found,
  singleAction: 'toggle',
  doubleAction: 'resetShot',
  longAction: hasPress(found.model, 'long') ? 'nextInterval' : 'none',
});
