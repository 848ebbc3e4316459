import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { KIND_TONES } from '../../constants/theme';
import { insertItems } from '../../domain/routine/draft/edits';
import { PRESETS } from '../../domain/routine/presets';
import type { Interval, RoutineItem } from '../../domain/routine/routine';
import { formatDuration } from '../../domain/time/format';
import { useColors } from '../../hooks/useTheme';
import { useStyles } from './RoutineEditorScreen.styles';
import { RunningTotal } from './SaveBar';
import type { Place, RowActions } from './useRowActions';

export interface PresetSheetProps {
  place: Place;
  items: RoutineItem[];
  actions: RowActions;
}

/** Stays open, so that a practice is built with one tap an interval. */
export function PresetSheet({ place, items, actions }: PresetSheetProps): ReactElement {
  const styles = useStyles();
  const { tones } = useColors();
  const [lastAdded, setLastAdded] = useState<string | null>(null);
  const close = (): void => actions.show(null);

  function add(preset: Interval): void {
    actions.edit(place, (rows, index) => insertItems(rows, index, [preset]));
    setLastAdded(preset.label);
  }

  return (
    <Sheet title={lastAdded ? `Added ${lastAdded}` : 'Tap to add'} onClose={close}>
      <View style={layout.wrap}>
        {PRESETS.map(preset => {
          const { soft, text } = tones[KIND_TONES[preset.kind]];
          return (
            <Tappable
              key={preset.label}
              label={`Add ${preset.label}`}
              onPress={() => add(preset)}
              style={[styles.preset, { backgroundColor: soft }]}
            >
              <AppText variant="label" color={text}>
                {preset.label}
              </AppText>
              <AppText variant="caption" color={text}>
                {formatDuration(preset.durationMs)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
      <View style={layout.wideRow}>
        <RunningTotal items={items} />
        <Button label="Done" onPress={close} />
      </View>
    </Sheet>
  );
}
