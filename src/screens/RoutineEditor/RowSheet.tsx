import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Ungroup from 'lucide-react-native/icons/ungroup';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import {
  changeRow,
  duplicateRow,
  ungroup,
  wrapInSet,
  type RowChange,
} from '../../domain/routine/draft/edits';
import type { FieldMessages } from '../../domain/routine/draft/rowProblems';
import type { IntervalRow, Row, SetRow } from '../../domain/routine/draft/rows';
import { DurationKeypad } from './DurationKeypad';
import { IntervalFields, SetFields } from './RowFields';
import type { RowActions } from './useRowActions';

export interface RowSheetProps {
  row: IntervalRow | SetRow;
  rows: Row[];
  messages: FieldMessages;
  actions: RowActions;
}

/** Every change goes straight into the draft, so closing the sheet in any way loses nothing. */
export function RowSheet({ row, rows, messages, actions }: RowSheetProps): ReactElement {
  const [typing, setTyping] = useState(false);
  const isSet = row.type === 'set';
  const fields = {
    messages,
    onChange: (change: RowChange) =>
      actions.edit(row.key, (current, index) => changeRow(current, index, change)),
    onKeypad: () => setTyping(true),
  };

  function close(): void {
    if (!isSet) fields.onChange({ label: row.label.trim() });
    actions.show(null);
  }

  const closeAnd = (edit: typeof duplicateRow) => () => {
    close();
    actions.edit(row.key, edit);
  };

  if (typing) {
    return (
      <Sheet title={isSet ? 'Rest between rounds' : 'Duration'} onClose={() => setTyping(false)}>
        <DurationKeypad
          ms={isSet ? row.restBetweenMs : row.durationMs}
          onChange={ms => fields.onChange(isSet ? { restBetweenMs: ms } : { durationMs: ms })}
        />
        <Button label="OK" onPress={() => setTyping(false)} />
      </Sheet>
    );
  }

  return (
    <Sheet title={isSet ? 'Set' : 'Interval'} onClose={close}>
      {isSet ? <SetFields row={row} {...fields} /> : <IntervalFields row={row} {...fields} />}
      <View style={layout.wrap}>
        <Button
          label="Duplicate"
          icon={Copy}
          look="quiet"
          onPress={closeAnd(duplicateRow)}
          style={layout.grow}
        />
        {wrapInSet(rows, rows.indexOf(row)) !== rows && (
          <Button
            label="Make a set"
            icon={Repeat}
            look="quiet"
            onPress={closeAnd(wrapInSet)}
            style={layout.grow}
          />
        )}
        {isSet && (
          <Button
            label="Ungroup"
            icon={Ungroup}
            look="quiet"
            onPress={closeAnd(ungroup)}
            style={layout.grow}
          />
        )}
      </View>
      <View style={layout.row}>
        <IconButton
          label="Delete"
          icon={Trash2}
          look="warning"
          onPress={() => actions.remove(row.key)}
        />
        <Button label="Done" onPress={close} style={layout.fill} />
      </View>
    </Sheet>
  );
}
