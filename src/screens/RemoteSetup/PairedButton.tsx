import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, IconSquare } from '../../components/Card';
import { Chips, optionsFrom } from '../../components/Chips';
import { Group, Row } from '../../components/Group';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useAsk } from '../../components/useAsk';
import type { ToneName } from '../../constants/theme';
import {
  actionFor,
  hasPress,
  PRESS_KINDS,
  type PressKind,
  type RemoteAction,
  type RemoteButton,
} from '../../domain/remote/button';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changeRemote, selectRemoteStatus, type RemoteStatus } from '../../redux/slices/remote';
import { MODEL_WORDS } from './modelWords';

const PRESS_WORDS: Record<PressKind, string> = {
  single: 'Single press',
  double: 'Double press',
  long: 'Long press',
};

const ACTION_OPTIONS = optionsFrom<RemoteAction>({
  toggle: 'Start or stop',
  resetShot: 'Reset shot clock',
  nextInterval: 'Next interval',
  none: 'Nothing',
});

const STATUS_LOOKS: Record<RemoteStatus, { words: string; tone: ToneName }> = {
  none: { words: 'Not paired', tone: 'blue' },
  connecting: { words: 'Connecting…', tone: 'blue' },
  connected: { words: 'Ready. Press it to try it.', tone: 'green' },
  lost: { words: 'Lost. It reconnects by itself.', tone: 'red' },
};

export function PairedButton({ button }: { button: RemoteButton }): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectRemoteStatus);
  const lastPress = useAppSelector(root => root.remote.setup?.lastPress);
  const { ask, dialog } = useAsk();
  const { words, tone } = STATUS_LOOKS[status];
  const { limit } = MODEL_WORDS[button.model];

  async function forget(): Promise<void> {
    const answer = await ask({
      title: `Forget ${button.name}?`,
      detail: 'You can then pair it again, or pair another.',
      choices: [{ answer: 'forget', label: 'Forget', look: 'danger' }],
    });
    if (answer) dispatch(changeRemote(null));
  }

  return (
    <>
      <Card style={layout.wideRow}>
        <IconSquare icon={Bluetooth} tone={tone} />
        <View style={layout.fill}>
          <AppText variant="heading">{button.name}</AppText>
          <AppText aria-live="polite" muted>
            {status === 'connected' && lastPress ? `${PRESS_WORDS[lastPress]} heard` : words}
          </AppText>
        </View>
      </Card>
      {limit && <Notice tone="blue" title={limit} />}
      <Group title="On a Live screen">
        {PRESS_KINDS.filter(press => hasPress(button.model, press)).map(press => (
          <Row key={press} label={PRESS_WORDS[press]} stacked>
            <Chips
              label={PRESS_WORDS[press]}
              options={ACTION_OPTIONS}
              value={actionFor(button, press)}
              onChange={action => dispatch(changeRemote({ ...button, [`${press}Action`]: action }))}
            />
          </Row>
        ))}
      </Group>
      <Button label="Forget this remote" look="warning" onPress={forget} />
      {dialog}
    </>
  );
}
