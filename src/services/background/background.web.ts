/** A browser has no service to start. A hidden tab's timers may fire late; its clock stays right. */
export function keepRunning(_notice: string | null): void {}
