import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { themedStyles, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { layout } from './layout';
import { Tappable } from './Tappable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export const optionsFrom = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));

/** One choice out of a few, all in sight. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <AppText variant="label" centred color={chosen ? colors.onPrimary : colors.text}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
