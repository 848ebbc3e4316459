import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useLandscape } from '../../hooks/useLandscape';

/** Beside the clock on a screen this tall, buttons side by side would be thin pillars. */
const STACKING_HEIGHT = 560;

export interface LiveControlsProps {
  /** Up to three LiveButtons. */
  children: ReactNode;
  /** Up to four with the `plain` look. Edge to edge, four of 88 points fit a 360-point screen. */
  tools?: ReactElement[];
}

export function LiveControls({ children, tools }: LiveControlsProps): ReactElement {
  const styles = useStyles();
  const landscape = useLandscape();
  const tall = useWindowDimensions().height >= STACKING_HEIGHT;
  return (
    <View style={[styles.controls, landscape && styles.grow]}>
      <View
        style={[
          styles.main,
          landscape ? styles.grow : styles.inset,
          landscape && tall && styles.stacked,
          !tools && !landscape && styles.last,
        ]}
      >
        {children}
      </View>
      {tools && (
        <View style={[styles.tools, landscape && styles.grid]}>
          {tools.map(tool => (
            <View key={tool.key} style={[styles.cell, landscape && styles.half]}>
              {tool}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  controls: { gap: SPACE.sm },
  grow: { flexGrow: 1 },
  main: { flexDirection: 'row', gap: SPACE.sm },
  stacked: { flexDirection: 'column' },
  inset: { paddingHorizontal: SPACE.sm },
  last: { paddingBottom: SPACE.sm },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.hairline,
  },
  grid: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  cell: { flexGrow: 1, flexDirection: 'row', backgroundColor: colors.card },
  half: { flexBasis: '40%' },
}));
