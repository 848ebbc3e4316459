export const pastPracticeTitle = (routineName: string, routineId: string | null): string =>
  routineId === null ? `${routineName} (deleted routine)` : routineName;
