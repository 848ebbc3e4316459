import { RADIUS, SPACE, TARGET } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

const CLOCK_HEIGHT = 128;
const CONTROLS_WIDTH = 3 * TARGET.live + 2 * SPACE.sm;

export const useStyles = themedStyles(colors => ({
  clock: { height: CLOCK_HEIGHT },
  status: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // Stands over the controls without being one of them, which the wet lock would fade.
  clockBeside: {
    position: 'absolute',
    top: SPACE.sm,
    right: -CONTROLS_WIDTH,
    width: CONTROLS_WIDTH,
  },
  controlsUnderClock: { flex: 1, paddingTop: CLOCK_HEIGHT + SPACE.sm },
  undo: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: colors.tones.blue.soft,
  },
  lanes: { margin: -SPACE.sm, marginTop: -SPACE.xs },
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    paddingBottom: SPACE.xs,
  },
  choice: { paddingVertical: SPACE.sm, minHeight: 56 },
  chosen: { backgroundColor: colors.tones.blue.soft, borderColor: colors.tones.blue.strong },
  place: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  placeTaken: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
