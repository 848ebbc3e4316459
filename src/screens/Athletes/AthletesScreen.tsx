import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function AthletesScreen(): ReactElement {
  return <Screen title="Athletes">{null}</Screen>;
}
