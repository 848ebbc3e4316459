import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { SummaryCards } from '../../components/SummaryCards';
import type { ScreenProps } from '../../constants/routes';
import { usePastPractice } from '../../hooks/usePastPractice';

export function PracticeSummaryScreen({ route }: ScreenProps<'PracticeSummary'>): ReactElement {
  const practice = usePastPractice(route.params.sessionId);
  if (!practice) return <Screen title="Summary">{null}</Screen>;
  const { routine, routineId, startedAt } = practice;
  return (
    <Screen title="Summary" subtitle={dayjs(startedAt).format('ddd D MMM YYYY, HH:mm')}>
      <AppText variant="heading">
        {routineId === null ? `${routine.name} (deleted routine)` : routine.name}
      </AppText>
      <SummaryCards practice={practice} />
    </Screen>
  );
}
