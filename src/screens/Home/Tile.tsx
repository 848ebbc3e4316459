import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { IconSquare, TappableCard } from '../../components/Card';
import { layout } from '../../components/layout';
import { useLandscape } from '../../hooks/useLandscape';
import type { ToneName } from '../../constants/theme';
import { useStyles } from './HomeScreen.styles';

const PRESS = { duration: 90 };

export interface TileProps {
  name: string;
  detail: string;
  icon: LucideIcon;
  tone: ToneName;
  /** Takes a whole row, and only its height. */
  wide?: boolean;
  onPress(): void;
}

export function Tile({ name, detail, icon, tone, wide, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  return (
    <Animated.View style={[styles.tileSlot, useLandscape() && styles.tileSlotSideways, pressed]}>
      <TappableCard
        label={name}
        accessibilityHint={detail}
        onPress={onPress}
        onPressIn={() => (scale.value = withTiming(0.96, PRESS))}
        onPressOut={() => (scale.value = withTiming(1, PRESS))}
        style={[styles.tile, wide && layout.wideRow]}
      >
        <IconSquare icon={icon} tone={tone} />
        <View style={layout.shrink}>
          <AppText variant="heading" maxFontSizeMultiplier={1.35}>
            {name}
          </AppText>
          <AppText variant="caption" muted maxFontSizeMultiplier={1.5}>
            {detail}
          </AppText>
        </View>
      </TappableCard>
    </Animated.View>
  );
}
