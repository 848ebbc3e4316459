import fc from 'fast-check';
import { BLANK_INTERVAL } from '../presets';
import { parseRoutine } from '../text/parse';
import {
  changeRow,
  dropRow,
  duplicateRow,
  insertItems,
  insertSet,
  nudgeRow,
  removeRow,
  ungroup,
  wrapInSet,
} from './edits';
import { depthsOf, toItems, toRows } from './rows';

/** "a ( b ) c" is a set holding b, between a and c. */
const rowsOf = shape =>
  toRows(
    parseRoutine(shape.replace(/[a-z]/g, '0:30 $&').replace(/(?<!:30) /g, '\n')).routine.items,
  );
const shapeOf = rows => rows.map(row => ({ set: '(', end: ')' })[row.type] ?? row.label).join(' ');

test.each([
  ['a b', rows => nudgeRow(rows, 1, -1), 'b a'],
  ['a ( b )', rows => nudgeRow(rows, 0, 1), '( a b )'],
  ['( a ) b', rows => nudgeRow(rows, 3, -1), '( a b )'],
  ['( a b )', rows => nudgeRow(rows, 2, 1), '( a ) b'],
  ['( a b )', rows => nudgeRow(rows, 1, -1), 'a ( b )'],
  ['( a ) ( b )', rows => nudgeRow(rows, 0, 1), '( ( a ) b )'],
  ['( ( a ) ) ( b )', rows => nudgeRow(rows, 0, 1), '( b ) ( ( a ) )'],
  ['a ( b ) c', rows => dropRow(rows, 0, 2), '( b a ) c'],
  ['( a b ) c d', rows => dropRow(rows, 0, 4), 'c ( a b ) d'],
  ['a b ( c )', rows => dropRow(rows, 2, 0), '( c ) a b'],
  ['a ( b ) c', rows => duplicateRow(rows, 1), 'a ( b ) ( b ) c'],
  ['a ( b ( c ) ) d', rows => removeRow(rows, 1), 'a d'],
  ['a ( b ( c ) ) d', rows => ungroup(rows, 1), 'a b ( c ) d'],
  ['a ( b )', rows => wrapInSet(rows, 1), 'a ( ( b ) )'],
  ['a', rows => insertSet(rows, 1), 'a ( )'],
  ['a b', rows => changeRow(rows, 1, { label: 'z' }), 'a z'],
])('%s, edit %#', (before, edit, after) => expect(shapeOf(edit(rowsOf(before)))).toBe(after));

test.each([
  ['a b', rows => nudgeRow(rows, 0, -1)],
  ['a ( b )', rows => nudgeRow(rows, 1, 1)],
  ['( a b )', rows => dropRow(rows, 0, 2)],
  ['( a b )', rows => dropRow(rows, 3, 0)],
  ['( ( a ) ) ( b )', rows => dropRow(rows, 5, 2)],
  ['( ( a ) )', rows => wrapInSet(rows, 2)],
  ['( ( a ) )', rows => insertSet(rows, 2)],
])('%s is left alone by impossible edit %#', (shape, edit) => {
  const rows = rowsOf(shape);
  expect(edit(rows)).toBe(rows);
});

test('any run of edits keeps sets closed, two levels deep, and keys unique', () => {
  const edit = fc.constantFrom(
    (rows, at) => nudgeRow(rows, at, 1),
    (rows, at) => nudgeRow(rows, at, -1),
    (rows, at, to) => dropRow(rows, at, to),
    (rows, at) => insertItems(removeRow(rows, at), at, [BLANK_INTERVAL]),
    (rows, at) => (rows[at].type === 'set' ? ungroup(rows, at) : insertSet(rows, at)),
    duplicateRow,
    wrapInSet,
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(edit, fc.nat(), fc.nat()), { maxLength: 30 }), edits => {
      let rows = rowsOf('a ( b ( c d ) ) e');
      for (const [apply, at, to] of edits) {
        const index = at % rows.length;
        if (rows[index].type !== 'end') rows = apply(rows, index, to % rows.length);
      }
      expect(shapeOf(toRows(toItems(rows)))).toBe(shapeOf(rows));
      expect(Math.max(...depthsOf(rows))).toBeLessThanOrEqual(2);
      expect(new Set(rows.map(row => row.key)).size).toBe(rows.length);
    }),
    { seed: 4, numRuns: 300 },
  );
});
