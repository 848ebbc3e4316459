import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, type ToneName } from '../constants/theme';
import { themedStyles, useColors } from '../hooks/useTheme';
import { Tappable, type TappableProps } from './Tappable';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function TappableCard({ style, ...props }: TappableProps): ReactElement {
  return <Tappable {...props} style={[useStyles().card, style]} />;
}

export function IconSquare({
  icon: Icon,
  tone,
}: {
  icon: LucideIcon;
  tone: ToneName;
}): ReactElement {
  const { soft, text } = useColors().tones[tone];
  return (
    <View style={[useStyles().square, { backgroundColor: soft }]}>
      <Icon size={26} color={text} strokeWidth={2.2} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    padding: SPACE.lg,
    gap: SPACE.md,
  },
  square: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
