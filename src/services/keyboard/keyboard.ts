export type KeyActions = Record<string, () => void>;

/** A phone on a forearm has no keys; the browser's twin does the work. */
export const watchKeys: (actions: KeyActions) => () => void = () => () => undefined;
