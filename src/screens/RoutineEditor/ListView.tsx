import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { FieldError, TextField } from '../../components/Field';
import { layout } from '../../components/layout';
import { dropRow } from '../../domain/routine/draft/edits';
import { rowProblems } from '../../domain/routine/draft/rowProblems';
import { blockEnd, depthsOf, type Row } from '../../domain/routine/draft/rows';
import { nameProblem, NO_INTERVALS } from '../../domain/routine/validate';
import { AddButtons } from './AddButtons';
import { PresetSheet } from './PresetSheet';
import { useStyles } from './RoutineEditorScreen.styles';
import { RowCard } from './RowCard';
import { RowSheet } from './RowSheet';
import { Starters } from './Starters';
import type { DraftControls } from './useDraft';
import { useRowActions } from './useRowActions';

const keyOf = (row: Row): string => String(row.key);

export function ListView({
  draft: { name, items },
  rows,
  editRows,
  setName,
  replace,
  refusedSaves,
}: DraftControls & { refusedSaves: number }): ReactElement {
  const styles = useStyles();
  const list = useRef<FlatList<Row>>(null);
  const { actions, sheet } = useRowActions(rows, editRows);
  const depths = useMemo(() => depthsOf(rows), [rows]);
  const problems = useMemo(() => rowProblems(rows), [rows]);
  // What is merely not filled in yet is no fault until Save.
  const strict = refusedSaves > 0;

  const showFirstProblem = useEffectEvent(() => {
    const [key] = problems.keys();
    if (nameProblem(name)) list.current?.scrollToOffset({ offset: 0 });
    else if (key) actions.show({ type: 'row', place: key });
  });
  useEffect(() => {
    if (refusedSaves > 0) showFirstProblem();
  }, [refusedSaves]);

  function faultOf({ key }: Row): string | undefined {
    const { items: emptySet, ...others } = problems.get(key) ?? {};
    return Object.values(others)[0] ?? (strict ? emptySet : undefined);
  }

  const openRow = sheet?.type === 'row' && rows.find(row => row.key === sheet.place);
  return (
    <>
      <ReorderableList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        // Always a new array: the list puts a refused drop back only when its data changes.
        onReorder={({ from, to }) => editRows(current => [...dropRow(current, from, to)])}
        renderItem={({ item, index }) => (
          <RowCard
            row={item}
            depth={depths[index]}
            first={index === 0}
            last={blockEnd(rows, index) === rows.length}
            fault={faultOf(item)}
            actions={actions}
          />
        )}
        ListHeaderComponent={
          <TextField
            label="Name"
            value={name}
            onChangeText={setName}
            error={strict || name.trim() ? nameProblem(name) : null}
          />
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponent={
          <View style={styles.listFooter}>
            <AddButtons place={null} actions={actions} />
            {strict && rows.length === 0 && <FieldError message={NO_INTERVALS} />}
            {rows.length === 0 && (
              <Starters onPick={starter => replace(name.trim() ? { ...starter, name } : starter)} />
            )}
          </View>
        }
        initialNumToRender={8}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.page, styles.list]}
      />
      {openRow && openRow.type !== 'end' && (
        <RowSheet
          row={openRow}
          rows={rows}
          messages={{ ...problems.get(openRow.key), ...(!strict && { items: undefined }) }}
          actions={actions}
        />
      )}
      {sheet?.type === 'presets' && (
        <PresetSheet place={sheet.place} items={items} actions={actions} />
      )}
    </>
  );
}
