import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Hand from 'lucide-react-native/icons/hand';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Chips, optionsFrom } from '../../components/Chips';
import { Group, LinkRow, Row, SwitchRow } from '../../components/Group';
import { LEAD_IN_HINT, LeadInChips } from '../../components/LeadInChips';
import { Screen } from '../../components/Screen';
import { useAsk } from '../../components/useAsk';
import type { ScreenProps } from '../../constants/routes';
import type { Settings } from '../../domain/settings/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changeSettings } from '../../redux/slices/settings';
import { eraseAllData } from '../../redux/slices/storage';
import { MatchDefaults } from './MatchDefaults';

const THEME_OPTIONS = optionsFrom<Settings['theme']>({
  highContrast: 'High contrast',
  dark: 'Dark',
});
const FORMAT_OPTIONS = optionsFrom<Settings['clockPrecision']>({
  seconds: 'mm:ss',
  tenths: 'mm:ss.t',
});

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(root => root.settings);
  const { ask, dialog } = useAsk();
  const change = (changed: Partial<Settings>): void => dispatch(changeSettings(changed));

  async function erase(): Promise<void> {
    const answer = await ask({
      title: 'Erase all data?',
      detail:
        'Routines, practices, matches, athletes, times, displays, the remote and these settings go for good. There is no other copy.',
      choices: [{ answer: 'erase', label: 'Erase everything', look: 'danger' }],
    });
    if (!answer) return;
    navigation.popToTop();
    await dispatch(eraseAllData());
  }

  return (
    <Screen title="Settings">
      <Group title="Hands-free">
        <LinkRow
          label="Gesture Setup"
          hint="Calibrate and test your flick"
          icon={Hand}
          onPress={() => navigation.navigate('GestureSetup')}
        />
        <LinkRow
          label="Remote Setup"
          hint="Pair a Bluetooth button"
          icon={Bluetooth}
          onPress={() => navigation.navigate('RemoteSetup')}
        />
      </Group>
      <Group title="Cues">
        <SwitchRow
          label="Beeps"
          hint="At 10 s, 5 s and zero. The horn and the start and stop tones always sound."
          value={settings.beep}
          onChange={beep => change({ beep })}
        />
        <SwitchRow
          label="Vibration"
          value={settings.vibrate}
          onChange={vibrate => change({ vibrate })}
        />
        <Row label="Lead-in" hint={LEAD_IN_HINT} stacked>
          <LeadInChips />
        </Row>
      </Group>
      <MatchDefaults />
      <Group title="Look">
        <Row label="Theme" stacked>
          <Chips
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={theme => change({ theme })}
          />
        </Row>
        <Row
          label="Time format"
          hint="For the practice and game clocks. Swim times always keep their fractions."
          stacked
        >
          <Chips
            label="Time format"
            options={FORMAT_OPTIONS}
            value={settings.clockPrecision}
            onChange={clockPrecision => change({ clockPrecision })}
          />
        </Row>
      </Group>
      <Group title="Your data">
        <LinkRow
          label="Erase all data"
          hint="Everything is kept on this device alone"
          icon={Trash2}
          tone="red"
          onPress={erase}
        />
      </Group>
      {dialog}
    </Screen>
  );
}
