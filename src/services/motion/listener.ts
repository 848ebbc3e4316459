export interface GyroscopeListener {
  /** Rotation in rad/s, y along the phone's length. `tMs` is on the clock of `now()`. */
  onSample(tMs: number, x: number, y: number, z: number): void;
  onUnavailable(): void;
}
