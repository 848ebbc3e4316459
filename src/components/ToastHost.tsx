import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { RADIUS, SPACE, TARGET } from '../constants/theme';
import { useIsTopLayer } from '../hooks/useIsTopLayer';
import { themedStyles, useColors } from '../hooks/useTheme';
import { drawToast, hideToast, type ToastDetails } from '../services/notices/toast';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { layout } from './layout';

function ToastCard({
  type,
  text1,
  isVisible,
  props,
}: ToastConfigParams<ToastDetails>): ReactElement | null {
  const styles = useStyles();
  const { red } = useColors().tones;
  const failed = type === 'failure';
  const { action } = props;
  // The library only slides a hidden toast away, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      aria-live="assertive"
      style={[styles.card, layout.row, failed && styles.failed, !action && styles.untouchable]}
    >
      <AppText variant="label" color={failed ? red.text : undefined} style={layout.fill}>
        {text1}
      </AppText>
      {action && (
        <Button
          label={action.label}
          look={failed ? 'danger' : 'primary'}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
      {failed && <IconButton label="Dismiss" icon={X} look="warning" onPress={hideToast} />}
    </View>
  );
}

const renderToast: ToastConfig[string] = params => <ToastCard {...params} />;
const CONFIG: ToastConfig = { notice: renderToast, failure: renderToast };

/** A sheet covers the app's host and has its own. The library tracks one well, so only the top one is on. */
export function ToastHost(): ReactElement | null {
  const isTop = useIsTopLayer();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (isTop) drawToast();
  }, [isTop]);
  return isTop ? (
    <Toast type="notice" config={CONFIG} topOffset={top + SPACE.sm} swipeable={false} />
  ) : null;
}

const useStyles = themedStyles(colors => ({
  card: {
    width: '92%',
    maxWidth: 520,
    minHeight: TARGET.normal + SPACE.sm,
    padding: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // It lies over Back, which a passing notice must not block.
  untouchable: { pointerEvents: 'none' },
  failed: { backgroundColor: colors.tones.red.soft, borderColor: colors.tones.red.strong },
}));
