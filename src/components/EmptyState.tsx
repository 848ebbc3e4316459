import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type ToneName } from '../constants/theme';
import { AppText } from './AppText';
import { IconSquare } from './Card';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'blue',
  title,
  detail,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <IconSquare icon={icon} tone={tone} />
      <AppText variant="heading" centred>
        {title}
      </AppText>
      {detail ? (
        <AppText muted centred>
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.md, padding: SPACE.xl },
});
