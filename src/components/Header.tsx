import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../constants/theme';
import { themedStyles, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { layout } from './layout';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons with the `header` look, beside the title. */
  actions?: ReactNode;
  /** Under the title: a strip of figures, say. */
  strip?: ReactNode;
  /** Home has nowhere to go back to. */
  root?: boolean;
}

export function Header({ title, subtitle, actions, strip, root }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { onHeader } = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[layout.page, styles.content]}>
        <View style={layout.wideRow}>
          {!root && (
            <IconButton
              label="Go back"
              icon={ArrowLeft}
              look="header"
              onPress={navigation.goBack}
            />
          )}
          <View style={layout.fill}>
            <AppText
              role="heading"
              variant="title"
              color={onHeader}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color={onHeader} maxFontSizeMultiplier={1.3}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        {strip}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  content: { paddingTop: SPACE.md },
}));
