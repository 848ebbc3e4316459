import type { Listener } from './watch';

export const driveDisplays: Listener = () => () => undefined;
