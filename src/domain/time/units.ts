export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));
