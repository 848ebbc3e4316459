import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function DisplaysScreen(): ReactElement {
  return <Screen title="Displays">{null}</Screen>;
}
