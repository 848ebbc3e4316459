import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function GestureSetupScreen(): ReactElement {
  return <Screen title="Gestures">{null}</Screen>;
}
