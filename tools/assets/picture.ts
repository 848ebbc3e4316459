export type Shape = { path: string } & ({ fill: string } | { stroke: string; width: number });

export const GRID = 108;

export interface Picture {
  shapes: Shape[];
  /** How much of the grid shows, around its middle. */
  side: number;
}

const marginOf = (side: number): number => (GRID - side) / 2;

export function toSvg({ shapes, side }: Picture): string {
  const paths = shapes.map(shape => {
    const paint =
      'fill' in shape
        ? `fill="${shape.fill}"`
        : `fill="none" stroke="${shape.stroke}" stroke-width="${shape.width}" stroke-linecap="round"`;
    return `  <path d="${shape.path}" ${paint} />`;
  });
  const viewBox = [marginOf(side), marginOf(side), side, side].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
${paths.join('\n')}
</svg>
`;
}

export function toVectorDrawable({ shapes, side }: Picture, sizeDp: number): string {
  const paths = shapes.map(shape => {
    const paint =
      'fill' in shape
        ? `android:fillColor="${shape.fill}"`
        : `android:strokeColor="${shape.stroke}" android:strokeWidth="${shape.width}" android:strokeLineCap="round"`;
    return `    <path android:pathData="${shape.path}" ${paint} />`;
  });
  return `<!-- Written by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${sizeDp}dp" android:height="${sizeDp}dp"
  android:viewportWidth="${side}" android:viewportHeight="${side}">
  <group android:translateX="${-marginOf(side)}" android:translateY="${-marginOf(side)}">
${paths.join('\n')}
  </group>
</vector>
`;
}
