import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

export const useStyles = themedStyles(colors => ({
  panel: {
    flex: 1,
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    overflow: 'hidden',
  },
  running: { backgroundColor: colors.tones.amber.soft, borderColor: colors.tones.amber.strong },
  stopped: { backgroundColor: colors.card, borderColor: colors.outline, borderStyle: 'dashed' },
  facts: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.md },
  modes: { flexDirection: 'row', gap: SPACE.xs },
  mode: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  modeName: { fontSize: 13, fontWeight: '700' },
  activeMode: { backgroundColor: colors.primary, borderColor: colors.primary },
  timeout: { flex: 1, minHeight: 48, paddingHorizontal: SPACE.sm, paddingVertical: 0 },
}));
