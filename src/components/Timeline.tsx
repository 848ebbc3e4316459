import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { KIND_TONES } from '../constants/theme';
import { INTERVAL_KINDS, type IntervalKind } from '../domain/routine/routine';
import { endOf, type Step } from '../domain/routine/steps';
import { useColors } from '../hooks/useTheme';

const WIDTH = 1000;
const GAP = 4;
/** Each kind has its own height, so that colour is not the only sign. */
const HEIGHTS: Record<IntervalKind, number> = { work: 10, shotDrill: 7, rest: 4 };

function barsOf(kind: IntervalKind, steps: Step[]): string {
  const scale = WIDTH / endOf(steps.at(-1));
  return steps
    .filter(step => step.kind === kind)
    .map(({ startMs, durationMs }) => {
      const width = durationMs * scale;
      const drawn = (width > 3 * GAP ? width - GAP : width).toFixed(2);
      return `M${(startMs * scale).toFixed(2)} 10v-${HEIGHTS[kind]}h${drawn}v${HEIGHTS[kind]}z`;
    })
    .join('');
}

/** A routine at a glance. Three paths, however many steps it has. */
export const Timeline = memo(function TimelineBars({
  steps,
  height = 20,
}: {
  steps: Step[];
  height?: number;
}): ReactElement {
  const { tones } = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${WIDTH} 10`}
      preserveAspectRatio="none"
    >
      {INTERVAL_KINDS.map(kind => (
        <Path key={kind} d={barsOf(kind, steps)} fill={tones[KIND_TONES[kind]].strong} />
      ))}
    </Svg>
  );
});
