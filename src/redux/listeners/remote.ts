import type { Listener } from './watch';

export const driveRemote: Listener = () => () => undefined;
