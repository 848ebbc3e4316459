import { useEffect, useState } from 'react';
import type { NamedAddress } from '../domain/display/display';
import { callAfter } from '../services/clock/clock';
import { discoverDisplays } from '../services/displays/discovery';
import { watchWifi } from '../services/displays/wifi';

/** Longer than the 5 s that iOS may take to resolve a service. */
const PATIENCE_MS = 6000;

interface DisplaySearch {
  /** The search goes on once it is `overdue`, but any display should have answered by then. */
  status: 'noWifi' | 'unsupported' | 'searching' | 'overdue';
  found: NamedAddress[];
}

/** Searches the network for as long as its component is mounted. */
export function useDisplaySearch(): DisplaySearch {
  const [onWifi, setOnWifi] = useState<boolean | null>(null);
  const [found, setFound] = useState<NamedAddress[]>([]);
  const [overdue, setOverdue] = useState(false);

  useEffect(() => watchWifi(setOnWifi), []);
  useEffect(() => {
    if (!onWifi || !discoverDisplays) return;
    const stopSearching = discoverDisplays(setFound);
    const stopWaiting = callAfter(PATIENCE_MS, () => setOverdue(true));
    return () => {
      stopSearching();
      stopWaiting();
      setOverdue(false);
    };
  }, [onWifi]);

  if (onWifi === false) return { status: 'noWifi', found: [] };
  if (!discoverDisplays) return { status: 'unsupported', found };
  return { status: overdue ? 'overdue' : 'searching', found };
}
