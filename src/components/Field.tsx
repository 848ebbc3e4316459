import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_TEXT_SCALE, RADIUS, SPACE } from '../constants/theme';
import { themedStyles, useColors } from '../hooks/useTheme';
import { atReaderSize } from '../services/font/textSize';
import { AppText } from './AppText';
import { layout } from './layout';

export interface FieldProps {
  label: string;
  error?: string | null;
}

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  const { text } = useColors().tones.red;
  if (!message) return null;
  return (
    <View role="alert" accessible style={layout.row}>
      <CircleAlert size={18} color={text} />
      <AppText variant="caption" color={text} style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

/** A control with its label above and its error below. */
export function Field({
  label,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={useFieldStyles().field}>
      <AppText variant="caption" muted>
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function TextField({
  label,
  error,
  style,
  ...props
}: FieldProps & TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const styles = useFieldStyles();
  const text = {
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
    style: [styles.box, styles.text, error ? styles.invalid : null, style],
  };
  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={useColors().muted}
        {...text}
        disableFullscreenUI
        {...props}
        style={atReaderSize(text)}
      />
    </Field>
  );
}

export const useFieldStyles = themedStyles(colors => ({
  field: { gap: SPACE.xs },
  box: {
    minHeight: 52,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontSize: 18,
    color: colors.text,
  },
  invalid: { borderColor: colors.tones.red.strong, borderWidth: 2 },
}));
