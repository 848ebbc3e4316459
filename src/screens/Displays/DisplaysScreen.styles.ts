import { RADIUS, SPACE, TARGET } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

export const useStyles = themedStyles(() => ({
  place: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  state: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  slider: { flex: 1, height: TARGET.normal },
}));
