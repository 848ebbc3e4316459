import type { Listener } from './watch';

export const driveStopwatchSaving: Listener = () => () => undefined;
