import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PerformanceScreen(): ReactElement {
  return <Screen title="Times">{null}</Screen>;
}
