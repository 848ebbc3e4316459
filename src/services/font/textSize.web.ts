import { StyleSheet } from 'react-native';
import type { SizedText } from './textSize';

const USUAL_FONT_PX = 16;
const readerScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX;

/** react-native-web ignores the browser's font size setting. */
export function atReaderSize(text: SizedText): SizedText['style'] {
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = text;
  if (readerScale <= 1 || !allowFontScaling) return style;
  const scale = Math.min(readerScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
