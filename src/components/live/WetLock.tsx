import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TARGET } from '../../constants/theme';
import { themedStyles, useColors } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { layout } from '../layout';
import { Tappable } from '../Tappable';

const HOLD_MS = 1500;

/** Covers the screen, so that splashes press nothing. Flicks and the remote pass it by. */
export function WetLock({
  landscape,
  onUnlock,
}: {
  landscape: boolean;
  onUnlock(): void;
}): ReactElement {
  const styles = useStyles();
  const { onHeader } = useColors();
  const { bottom, right } = useSafeAreaInsets();
  const held = useSharedValue(0);
  const progress = useAnimatedStyle(() => ({ width: `${held.value * 100}%` }));

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <View style={[styles.cover, { paddingBottom: bottom, paddingRight: right }]}>
      <Tappable
        label="Hold to unlock"
        delayLongPress={HOLD_MS}
        onLongPress={onUnlock}
        onPressIn={() => (held.value = withTiming(1, { duration: HOLD_MS, easing: Easing.linear }))}
        onPressOut={() => (held.value = withTiming(0, { duration: 150 }))}
        // A screen reader cannot hold.
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onUnlock}
        style={[styles.button, layout.centre, layout.row, landscape && styles.beside]}
      >
        <Animated.View style={[styles.progress, progress]} />
        <Lock size={28} color={onHeader} />
        <AppText variant="heading" color={onHeader} maxFontSizeMultiplier={1.3}>
          Hold to unlock
        </AppText>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  cover: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
  button: {
    minHeight: TARGET.live,
    margin: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.header,
    overflow: 'hidden',
  },
  beside: { alignSelf: 'flex-end', width: 3 * TARGET.live },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 10,
    backgroundColor: colors.onHeader,
  },
}));
