import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { layout } from './layout';
import { ToastHost } from './ToastHost';

export interface SheetProps {
  title: string;
  /** Called by the system's Back or Escape. A touch outside does nothing: it may be a splash. */
  onClose(): void;
  children: ReactNode;
}

/** A centred card over the screen, for a question or a short form. Render it only while open. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={[layout.grow, layout.centre, styles.margin]}
        >
          <View style={styles.card}>
            <AppText role="heading" variant="heading" centred>
              {title}
            </AppText>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  margin: { padding: SPACE.md },
  card: {
    width: '100%',
    maxWidth: 440,
    padding: SPACE.lg,
    gap: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
