import { Platform } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

// Every line has one height: the drag remembers where lines are by their place in the list.
const LINE_HEIGHT = 72;
const FRAME_WIDTH = 1.5;

export const useStyles = themedStyles(colors => ({
  list: { gap: 0 },
  listHeader: { marginBottom: SPACE.md },
  listFooter: { marginTop: SPACE.sm, gap: SPACE.sm },
  figure: { fontSize: 24 },
  whiteboard: { height: 250, textAlignVertical: 'top' },

  slice: { height: LINE_HEIGHT, justifyContent: 'center', paddingVertical: 3 },
  setSides: {
    paddingHorizontal: SPACE.xs,
    borderLeftWidth: FRAME_WIDTH,
    borderRightWidth: FRAME_WIDTH,
    borderColor: colors.tones.violet.strong,
    backgroundColor: colors.tones.violet.soft,
  },
  setTop: {
    height: LINE_HEIGHT - SPACE.xs,
    marginTop: SPACE.xs,
    borderTopWidth: FRAME_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  setBottom: {
    height: LINE_HEIGHT - SPACE.xs,
    marginBottom: SPACE.xs,
    borderBottomWidth: FRAME_WIDTH,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: { flex: 1, flexDirection: 'row', borderRadius: RADIUS.field, overflow: 'hidden' },
  interval: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  faulty: { borderWidth: 2, borderColor: colors.tones.red.strong },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    // Without this a browser scrolls the list instead of dragging the row.
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
  words: { flex: 1, justifyContent: 'center', paddingLeft: SPACE.sm },
  add: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  addInSet: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.tones.violet.strong },

  stepperLabel: { flexGrow: 100, flexBasis: 80 },
  stepper: { flexGrow: 1, minWidth: 200 },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.inset,
  },
  keySideways: { flexBasis: '14%', minHeight: 60 },
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
}));
