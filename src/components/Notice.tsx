import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type ToneName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { layout } from './layout';

export interface NoticeProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: ToneName;
  /** A button that mends it. */
  children?: ReactNode;
}

export function Notice({
  title,
  detail,
  icon: Icon = Info,
  tone = 'amber',
  children,
}: NoticeProps): ReactElement {
  const { soft, text } = useColors().tones[tone];
  return (
    <View role="status" aria-live="polite" style={[styles.notice, { backgroundColor: soft }]}>
      <View style={layout.wideRow}>
        <Icon size={24} color={text} />
        <View style={layout.fill}>
          <AppText variant="label" color={text}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="caption" color={text}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.field, padding: SPACE.md, gap: SPACE.md },
});
