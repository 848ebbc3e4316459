/** A smooth bump of rotation: zero at both ends, 1 in the middle. */
function bump(sinceCentreMs: number, widthMs: number): number {
  const phase = sinceCentreMs / widthMs;
  return Math.abs(phase) < 0.5 ? Math.cos(Math.PI * phase) ** 2 : 0;
}

/** The y rate of a textbook flick: a stroke that peaks at 0 ms and its return, over by 280 ms. */
export function flickRate(sincePeakMs: number, peakRadS = 10): number {
  return peakRadS * (bump(sincePeakMs, 180) - 0.9 * bump(sincePeakMs - 180, 200));
}
