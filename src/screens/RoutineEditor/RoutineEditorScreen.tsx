import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function RoutineEditorScreen(): ReactElement {
  return <Screen title="Routine">{null}</Screen>;
}
