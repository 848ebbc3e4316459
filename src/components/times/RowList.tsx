import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { layout } from '../layout';

export interface RowListProps<Row> {
  rows: Row[];
  renderRow(row: Row): ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  onEndReached?(): void;
  ref?: Ref<FlatList<Row>>;
}

/** A page of any number of rows, for a Screen that does not scroll. */
export function RowList<Row extends { id: string }>({
  rows,
  renderRow,
  header,
  ...list
}: RowListProps<Row>): ReactElement {
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      {...list}
      initialNumToRender={8}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.page, styles.page]}
    />
  );
}

const styles = StyleSheet.create({
  // The list measures its rows and not a gap between them, so each row holds its own space.
  page: { gap: 0 },
  row: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
});
