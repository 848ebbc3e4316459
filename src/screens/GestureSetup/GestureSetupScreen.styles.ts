import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

export const useStyles = themedStyles(colors => ({
  peakTrack: {
    flex: 1,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  peakBar: { flex: 1, backgroundColor: colors.tones.green.strong },
  peakValue: { minWidth: 72, textAlign: 'right' },
  trace: { borderRadius: RADIUS.field, backgroundColor: colors.inset, overflow: 'hidden' },
  heard: { gap: 2, paddingLeft: SPACE.md, borderLeftWidth: 4 },
}));
