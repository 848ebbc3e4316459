// Every row names its round, so a mix of two saves cannot pass for either.
export const SWIMMERS = ['Ana', 'Ben', 'Cy', 'Dee', 'Eli', 'Fay'];

export function routineOfRound(round) {
  const interval = {
    type: 'interval',
    label: `v${round}`,
    kind: 'work',
    durationMs: 5000,
    repeats: 1,
  };
  const set = { type: 'set', repeats: 1, restBetweenMs: 0, changePerRoundMs: 0 };
  const items = Array(20 + (round % 7)).fill({ ...set, items: Array(30).fill(interval) });
  return { id: 'legs', name: `v${round}`, items, createdAt: 0, updatedAt: round };
}

export const heatOfRound = round =>
  SWIMMERS.map(athleteId => ({
    athleteId,
    drill: { name: '50 m free', distanceM: 50 },
    timeMs: round,
    splitsMs: [],
    recordedAt: round,
  }));
