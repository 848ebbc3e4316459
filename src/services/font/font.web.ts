import { loadAsync } from 'expo-font';
import { FIGURE_FONT } from '../../constants/theme';

export function loadFigureFont(): void {
  const file = require('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf');
  void loadAsync(FIGURE_FONT, file);
}
