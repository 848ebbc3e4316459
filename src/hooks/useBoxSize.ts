import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface BoxSize {
  width: number;
  height: number;
}

/** Give `onLayout` to a view to learn its size, which is zero until it is laid out. */
export function useBoxSize(): BoxSize & { onLayout(event: LayoutChangeEvent): void } {
  const [size, setSize] = useState<BoxSize>({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setSize({ width: layout.width, height: layout.height });
  }, []);
  return { ...size, onLayout };
}
