import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TappableCard } from '../../components/Card';
import { layout } from '../../components/layout';
import { formatDay } from '../../domain/performance/day';
import type { PerformanceRecord } from '../../domain/performance/record';
import { formatSplits, formatSwimTime } from '../../domain/performance/swimTime';
import { useColors } from '../../hooks/useTheme';
import { useStyles } from './AthleteHistoryScreen.styles';

interface RecordRowProps {
  record: PerformanceRecord;
  best: boolean;
  onOpen(record: PerformanceRecord): void;
}

export const RecordRow = memo(function Row({ record, best, onOpen }: RecordRowProps): ReactElement {
  const styles = useStyles();
  const { green } = useColors().tones;
  const time = formatSwimTime(record.timeMs);
  const day = formatDay(record.recordedAt);
  return (
    <TappableCard
      label={`${time}, ${day}${best ? ', best' : ''}`}
      accessibilityHint="Edit or delete"
      onPress={() => onOpen(record)}
      style={styles.record}
    >
      <View style={[layout.wrap, styles.spread]}>
        <View style={layout.row}>
          <AppText variant="figure" maxFontSizeMultiplier={1.4}>
            {time}
          </AppText>
          {best && (
            <View style={styles.badge}>
              <AppText variant="overline" color={green.text}>
                Best
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="caption" muted>
          {day}
        </AppText>
      </View>
      {record.splitsMs.length > 0 && (
        <AppText variant="caption" muted numberOfLines={2}>
          Splits {formatSplits(record.splitsMs)}
        </AppText>
      )}
    </TappableCard>
  );
});
