import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function RemoteSetupScreen(): ReactElement {
  return <Screen title="Remote">{null}</Screen>;
}
