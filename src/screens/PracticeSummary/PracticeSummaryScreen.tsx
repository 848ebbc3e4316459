import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { SummaryCards } from '../../components/SummaryCards';
import type { ScreenProps } from '../../constants/routes';
import { formatDayAndTime } from '../../domain/performance/day';
import { pastPracticeTitle } from '../../domain/performance/pastPractice';
import { usePastPractice } from '../../hooks/usePastPractice';

export function PracticeSummaryScreen({ route }: ScreenProps<'PracticeSummary'>): ReactElement {
  const practice = usePastPractice(route.params.sessionId);
  if (!practice?.startedAt) return <Screen title="Summary">{null}</Screen>;
  const { routine, routineId, startedAt } = practice;
  return (
    <Screen title="Summary" subtitle={formatDayAndTime(startedAt)}>
      <AppText variant="heading">{pastPracticeTitle(routine.name, routineId)}</AppText>
      <SummaryCards practice={practice} />
    </Screen>
  );
}
