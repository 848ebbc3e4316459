import { useEffect } from 'react';
import { startListeners } from '../redux/listeners';
import { loadStoredData } from '../redux/slices/storage';
import type { AppStore } from '../redux/store';
import { loadFigureFont } from '../services/font/font';

export function useStartUp(store: AppStore): void {
  useEffect(() => {
    loadFigureFont();
    void store.dispatch(loadStoredData());
    return startListeners(store);
  }, [store]);
}
