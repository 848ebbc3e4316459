import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PracticeSummaryScreen(): ReactElement {
  return <Screen title="Summary">{null}</Screen>;
}
