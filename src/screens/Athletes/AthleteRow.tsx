import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { athleteTitle, type Athlete } from '../../domain/performance/athlete';
import { useStyles } from './AthletesScreen.styles';

interface AthleteRowProps {
  athlete: Athlete;
  onEdit(athlete: Athlete): void;
}

export const AthleteRow = memo(function Row({ athlete, onEdit }: AthleteRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card style={[layout.row, styles.row]}>
      <Tappable
        label={athleteTitle(athlete)}
        accessibilityHint="Opens their times"
        onPress={() => navigation.navigate('AthleteHistory', { athleteId: athlete.id })}
        style={[layout.wideRow, styles.link]}
      >
        <View style={[styles.cap, layout.centre]}>
          <AppText variant="figure" allowFontScaling={false} style={styles.capNumber}>
            {athlete.capNumber ?? '–'}
          </AppText>
        </View>
        <AppText variant="label" style={layout.fill}>
          {athlete.name}
        </AppText>
      </Tappable>
      <IconButton
        label={`Edit ${athleteTitle(athlete)}`}
        icon={Pencil}
        onPress={() => onEdit(athlete)}
      />
    </Card>
  );
});
