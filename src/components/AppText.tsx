import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  muted?: boolean;
  centred?: boolean;
  color?: string;
}

const variants = StyleSheet.create({
  ...TYPE,
  figure: { ...TYPE.figure, fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});

export function AppText({
  variant = 'body',
  muted,
  centred,
  color,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  const ink = { color: color ?? (muted ? colors.muted : colors.text) };
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[variants[variant], ink, centred && variants.centred, style]}
    />
  );
}
