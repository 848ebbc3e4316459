import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, type ToneName } from '../constants/theme';
import { themedStyles, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Card, IconSquare } from './Card';
import { layout } from './layout';
import { Tappable } from './Tappable';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="overline" muted style={useStyles().title}>
      {children}
    </AppText>
  );
}

/** A card of rows under a small upper-case title. */
export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.stack}>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={(row as ReactElement).key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

export interface RowText {
  label: string;
  hint?: string;
}

function RowLabel({ label, hint }: RowText): ReactElement {
  return (
    <View style={useStyles().label}>
      <AppText variant="label">{label}</AppText>
      {hint ? (
        <AppText variant="caption" muted>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** A label with its control beside it, or under it when `stacked` or when they do not fit. */
export function Row({
  children,
  stacked,
  ...text
}: RowText & { children?: ReactNode; stacked?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, layout.wrap]}>
      <RowLabel {...text} />
      {stacked ? <View style={styles.wholeLine}>{children}</View> : children}
    </View>
  );
}

/** The whole row is the switch: the system's own is too small for a wet thumb. */
export function SwitchRow({
  value,
  onChange,
  ...text
}: RowText & { value: boolean; onChange(value: boolean): void }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      label={text.label}
      onPress={() => onChange(!value)}
      style={[styles.row, layout.wideRow]}
    >
      <RowLabel {...text} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

export function LinkRow({
  icon,
  tone = 'blue',
  onPress,
  ...text
}: RowText & { icon?: LucideIcon; tone?: ToneName; onPress(): void }): ReactElement {
  return (
    <Tappable
      label={text.label}
      accessibilityHint={text.hint}
      onPress={onPress}
      style={[useStyles().row, layout.wideRow]}
    >
      {icon && <IconSquare icon={icon} tone={tone} />}
      <RowLabel {...text} />
      <ChevronRight size={24} color={useColors().muted} />
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  title: { marginTop: SPACE.sm, marginHorizontal: SPACE.xs },
  card: { padding: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  row: { minHeight: 64, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: 2 },
  wholeLine: { width: '100%' },
  track: { width: 56, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.onHeader },
}));
