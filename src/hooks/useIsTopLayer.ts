import { useEffect, useState } from 'react';

const layers: ((isTop: boolean) => void)[] = [];

const tellLayers = (): void => layers.forEach(setIsTop => setIsTop(setIsTop === layers.at(-1)));

/** Of all the components that ask, true for the one that was mounted last. */
export function useIsTopLayer(): boolean {
  const [isTop, setIsTop] = useState(true);
  useEffect(() => {
    layers.push(setIsTop);
    tellLayers();
    return () => {
      layers.splice(layers.indexOf(setIsTop), 1);
      tellLayers();
    };
  }, []);
  return isTop;
}
