import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StopwatchScreen(): ReactElement {
  return <Screen title="Stopwatch">{null}</Screen>;
}
