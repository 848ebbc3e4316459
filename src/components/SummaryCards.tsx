import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_TONES, SPACE } from '../constants/theme';
import { stepsOf, type Practice } from '../domain/practice/practice';
import { summarise } from '../domain/practice/summary';
import { INTERVAL_KINDS, KIND_NAMES } from '../domain/routine/routine';
import { formatDuration } from '../domain/time/format';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { SectionTitle } from './Group';
import { layout } from './layout';
import { Timeline } from './Timeline';

function Total({ name, ms }: { name: string; ms: number }): ReactElement {
  return (
    <View
      accessible
      aria-label={`${name} ${formatDuration(ms)}`}
      style={[layout.fill, layout.centre]}
    >
      <AppText variant="figure" maxFontSizeMultiplier={1} style={styles.total}>
        {formatDuration(ms)}
      </AppText>
      <AppText variant="overline" muted maxFontSizeMultiplier={1.5}>
        {name}
      </AppText>
    </View>
  );
}

function Line({
  name,
  value,
  color,
}: {
  name: string;
  value: string;
  color?: string;
}): ReactElement {
  return (
    <View accessible aria-label={`${name}: ${value}`} style={layout.wrap}>
      <AppText variant="label" color={color} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="figure" maxFontSizeMultiplier={1.4} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

/** Planned against actual, for a practice that has ended. */
export function SummaryCards({ practice }: { practice: Practice }): ReactElement {
  const { tones } = useColors();
  const summary = summarise(practice);
  const kinds = INTERVAL_KINDS.filter(kind => summary.plannedByKind[kind] > 0);
  return (
    <>
      <Card>
        <View style={layout.row}>
          <Total name="Planned" ms={summary.plannedMs} />
          <Total name="Actual" ms={summary.actualMs} />
        </View>
        <Timeline steps={stepsOf(practice)} />
        {kinds.map(kind => (
          <Line
            key={kind}
            name={KIND_NAMES[kind]}
            color={tones[KIND_TONES[kind]].text}
            value={`${formatDuration(summary.actualByKind[kind])} of ${formatDuration(summary.plannedByKind[kind])}`}
          />
        ))}
        {summary.pausedMs > 0 && <Line name="Paused" value={formatDuration(summary.pausedMs)} />}
        {summary.unfinishedMs > 0 && (
          <Line name="Ended early by" value={formatDuration(summary.unfinishedMs)} />
        )}
      </Card>
      <SectionTitle>Skipped</SectionTitle>
      <Card>
        {summary.skipped.length === 0 && <AppText muted>Nothing was skipped.</AppText>}
        {summary.skipped.map(({ label, count, ms }) => (
          <Line
            key={label}
            name={count > 1 ? `${count} × ${label}` : label}
            value={formatDuration(ms)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  total: { fontSize: 40 },
  name: { flexGrow: 1, flexShrink: 1, marginRight: SPACE.sm },
  value: { fontSize: 24 },
});
