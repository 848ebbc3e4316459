import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function LiveSessionScreen(): ReactElement {
  return <Screen title="Practice">{null}</Screen>;
}
