import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../Button';
import { useLandscape } from '../../hooks/useLandscape';
import { Screen, type ScreenFrameProps } from '../Screen';

interface ListScreenProps extends Pick<ScreenFrameProps, 'title' | 'subtitle' | 'children'> {
  addLabel: string;
  onAdd(): void;
}

/** On the phone's side Add moves into the header: a footer would leave the list half the height. */
export function ListScreen({ addLabel, onAdd, ...screen }: ListScreenProps): ReactElement {
  const landscape = useLandscape();
  const add = { label: addLabel, icon: Plus, onPress: onAdd };
  return (
    <Screen
      {...screen}
      scroll={false}
      actions={landscape && <Button {...add} look="header" maxTextScale={1.3} />}
      footer={!landscape && <Button {...add} />}
    />
  );
}
