import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function LiveMatchScreen(): ReactElement {
  return <Screen title="Match">{null}</Screen>;
}
