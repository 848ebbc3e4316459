import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_TEXT_SCALE, TYPE } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { atReaderSize } from '../services/font/textSize';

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
  // A name in a right-to-left script would otherwise leave its column.
  left: { textAlign: 'left' },
});

export const AppText = memo(function ThemedText({
  variant = 'body',
  muted,
  centred,
  color,
  style,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  const ink = { color: color ?? (muted ? colors.muted : colors.text) };
  const text = {
    ...props,
    maxFontSizeMultiplier,
    style: [variants[variant], ink, centred ? variants.centred : variants.left, style],
  };
  return <Text {...text} style={atReaderSize(text)} />;
});
