import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { useStyles } from './RoutineEditorScreen.styles';
import type { Place, RowActions } from './useRowActions';

/** At the end of the routine, or of a set. */
export function AddButtons({
  place,
  actions,
}: {
  place: Place;
  actions: RowActions;
}): ReactElement {
  const styles = useStyles();
  const inSet = place !== null;
  const additions = [
    { what: 'Preset', add: () => actions.show({ type: 'presets', place }) },
    { what: 'Interval', add: () => actions.addInterval(place) },
    ...(inSet ? [] : [{ what: 'Set', add: () => actions.addSet(place) }]),
  ];
  return (
    <View style={layout.row}>
      {additions.map(({ what, add }) => (
        <Button
          key={what}
          label={`Add ${what.toLowerCase()}${inSet ? ' to set' : ''}`}
          text={`+ ${what}`}
          look={inSet ? 'plain' : 'tinted'}
          maxTextScale={1.3}
          onPress={add}
          style={[styles.add, inSet && styles.addInSet]}
        />
      ))}
    </View>
  );
}
