import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function AthleteHistoryScreen(): ReactElement {
  return <Screen title="History">{null}</Screen>;
}
