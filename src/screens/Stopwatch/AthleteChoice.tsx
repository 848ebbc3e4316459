import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TappableCard } from '../../components/Card';
import { layout } from '../../components/layout';
import { athleteTitle, type Athlete } from '../../domain/performance/athlete';
import { useColors } from '../../hooks/useTheme';
import { useStyles } from './StopwatchScreen.styles';

interface AthleteChoiceProps {
  athlete: Athlete;
  /** Their lane, from 1; 0 when they are not chosen. */
  place: number;
  onToggle(id: string): void;
}

export const AthleteChoice = memo(function Choice(props: AthleteChoiceProps): ReactElement {
  const { athlete, place, onToggle } = props;
  const styles = useStyles();
  const { onPrimary } = useColors();
  const chosen = place > 0;
  return (
    <TappableCard
      role="checkbox"
      aria-checked={chosen}
      label={athleteTitle(athlete)}
      onPress={() => onToggle(athlete.id)}
      style={[layout.wideRow, styles.choice, chosen && styles.chosen]}
    >
      <View style={[styles.place, layout.centre, chosen && styles.placeTaken]}>
        {chosen && (
          <AppText variant="label" color={onPrimary} allowFontScaling={false}>
            {place}
          </AppText>
        )}
      </View>
      <AppText variant="label" style={layout.fill}>
        {athlete.name}
      </AppText>
      {athlete.capNumber !== null && (
        <AppText variant="caption" muted>
          Cap {athlete.capNumber}
        </AppText>
      )}
    </TappableCard>
  );
});
