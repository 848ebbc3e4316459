import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function RoutineListScreen(): ReactElement {
  return <Screen title="Practice">{null}</Screen>;
}
