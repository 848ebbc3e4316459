import { useMemo } from 'react';
import { listDrills } from '../db/repositories/records';
import { drillKey, type Drill } from '../domain/performance/drill';
import { useStoredQuery } from './useStoredQuery';

/** The drill in hand, if any, then every other that has a record, most recently swum first. */
export function useKnownDrills(inHand: Drill | null): Drill[] {
  const stored = useStoredQuery('list the drills', listDrills);
  return useMemo(() => {
    if (!inHand) return stored ?? [];
    const key = drillKey(inHand);
    return [inHand, ...(stored ?? []).filter(drill => drillKey(drill) !== key)];
  }, [inHand, stored]);
}
