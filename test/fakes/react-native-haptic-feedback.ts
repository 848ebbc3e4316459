/** The events of each pattern that was felt, in order. */
export const vibrations: unknown[] = [];

let isRingerSilent = false;

export function setRingerSilent(silent: boolean) {
  isRingerSilent = silent;
}

export function triggerPattern(
  events: unknown[],
  options: { ignoreAndroidSystemSettings?: boolean } = {},
) {
  if (!isRingerSilent || options.ignoreAndroidSystemSettings) vibrations.push(events);
}
