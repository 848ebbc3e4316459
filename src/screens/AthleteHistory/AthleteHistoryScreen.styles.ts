import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

export const AXIS_WIDTH = 54;
export const BEST_LABEL_WIDTH = 40;

export const useStyles = themedStyles(colors => ({
  record: { paddingVertical: SPACE.sm, gap: 0 },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tones.green.soft,
  },
  chart: { pointerEvents: 'none', overflow: 'hidden' },
  axisText: { fontSize: 13, color: colors.muted },
  bestLabel: {
    position: 'absolute',
    top: SPACE.sm,
    width: BEST_LABEL_WIDTH,
    textAlign: 'center',
    fontSize: 13,
    fontWeight: '800',
    color: colors.tones.green.text,
  },
  days: { marginLeft: AXIS_WIDTH },
}));
