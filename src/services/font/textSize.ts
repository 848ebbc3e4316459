import type { TextProps } from 'react-native';

export type SizedText = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** The style at the reader's text size. A phone applies that itself; only the browser's twin must. */
export const atReaderSize = ({ style }: SizedText): SizedText['style'] => style;
