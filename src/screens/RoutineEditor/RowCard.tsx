import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { KIND_TONES } from '../../constants/theme';
import { nudgeRow } from '../../domain/routine/draft/edits';
import type { IntervalRow, Row, SetRow } from '../../domain/routine/draft/rows';
import { useColors } from '../../hooks/useTheme';
import { AddButtons } from './AddButtons';
import { useStyles } from './RoutineEditorScreen.styles';
import { rowWords } from './rowWords';
import type { RowActions } from './useRowActions';

export interface RowCardProps<Shown extends Row = Row> {
  row: Shown;
  /** How many sets are around it. */
  depth: number;
  first: boolean;
  last: boolean;
  fault: string | undefined;
  actions: RowActions;
}

function RowControls({
  row,
  first,
  last,
  fault,
  actions,
}: RowCardProps<IntervalRow | SetRow>): ReactElement {
  const styles = useStyles();
  const { tones } = useColors();
  const drag = useReorderableDrag();
  const { name, figure, kind, detail } = rowWords(row);
  const isSet = row.type === 'set';
  const tone = tones[isSet ? 'violet' : KIND_TONES[row.kind]];
  const nudge = (direction: -1 | 1) => () =>
    actions.edit(row.key, (rows, index) => nudgeRow(rows, index, direction));

  return (
    <View style={[styles.row, !isSet && styles.interval, fault !== undefined && styles.faulty]}>
      <Tappable
        label={`Drag ${name}`}
        onPressIn={drag}
        style={[styles.handle, { backgroundColor: tone.soft }]}
      >
        <GripVertical size={24} color={tone.text} />
      </Tappable>
      <Tappable
        label={`${name}, ${figure}`}
        accessibilityHint={fault}
        onPress={() => actions.show({ type: 'row', place: row.key })}
        style={styles.words}
      >
        <View style={layout.row}>
          <AppText variant="figure" maxFontSizeMultiplier={1.2} style={styles.figure}>
            {figure}
          </AppText>
          <AppText
            variant="caption"
            color={tone.text}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={layout.shrink}
          >
            {kind}
          </AppText>
        </View>
        <AppText
          variant={isSet || fault ? 'caption' : 'label'}
          color={fault && tones.red.text}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {fault ?? detail}
        </AppText>
      </Tappable>
      <IconButton
        label={`Move ${name} up`}
        icon={ChevronUp}
        look="plain"
        disabled={first}
        onPress={nudge(-1)}
      />
      <IconButton
        label={`Move ${name} down`}
        icon={ChevronDown}
        look="plain"
        disabled={last}
        onPress={nudge(1)}
      />
    </View>
  );
}

/** One line of the list. The lines of a set each draw their own slice of its frame. */
export const RowCard = memo(function FramedRow(props: RowCardProps): ReactElement {
  const styles = useStyles();
  const { row, depth, actions } = props;
  const frame = { interval: null, set: styles.setTop, end: styles.setBottom }[row.type];
  let framed = (
    <View style={[styles.slice, frame && [styles.setSides, frame]]}>
      {row.type === 'end' ? (
        <AddButtons place={row.key} actions={actions} />
      ) : (
        <RowControls {...props} row={row} />
      )}
    </View>
  );
  for (let level = 0; level < depth; level++) {
    framed = <View style={styles.setSides}>{framed}</View>;
  }
  return framed;
});
