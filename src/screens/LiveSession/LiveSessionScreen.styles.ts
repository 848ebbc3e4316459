import { RADIUS, SPACE, TARGET } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

export const useStyles = themedStyles(colors => ({
  panel: {
    flex: 1,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    gap: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    overflow: 'hidden',
  },
  stopped: { backgroundColor: colors.card, borderColor: colors.outline, borderStyle: 'dashed' },
  facts: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  label: { fontSize: 28 },
  labelSideways: { fontSize: 22 },
  dial: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: -SPACE.sm },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bar: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: 0,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  overview: { minHeight: TARGET.normal - SPACE.md, paddingHorizontal: SPACE.xs },
  played: {
    position: 'absolute',
    top: -SPACE.xs,
    bottom: -SPACE.xs,
    left: 0,
    borderRightWidth: 3,
    borderColor: colors.text,
    backgroundColor: `${colors.background}B0`,
  },
  timeLeft: { fontSize: 24 },
}));
