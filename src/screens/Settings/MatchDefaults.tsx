import type { ReactElement } from 'react';
import { Group, Row } from '../../components/Group';
import { Stepper } from '../../components/Stepper';
import type { MatchRules } from '../../domain/match/match';
import { MATCH_RANGES } from '../../domain/settings/settings';
import { formatDuration, formatSeconds } from '../../domain/time/format';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changeSettings } from '../../redux/slices/settings';

const inSeconds = (ms: number): string => `${formatSeconds(ms)} s`;

const RULES: { rule: keyof MatchRules; label: string; format?(value: number): string }[] = [
  { rule: 'periodLengthMs', label: 'Period length', format: formatDuration },
  { rule: 'periods', label: 'Periods' },
  { rule: 'shotClockMs', label: 'Shot clock', format: inSeconds },
  { rule: 'shortShotClockMs', label: 'Short shot clock', format: inSeconds },
  { rule: 'timeouts', label: 'Timeouts per team' },
];

export function MatchDefaults(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(root => root.settings);
  return (
    <Group title="New matches">
      {RULES.map(({ rule, label, format }) => (
        <Row key={rule} label={label}>
          <Stepper
            {...MATCH_RANGES[rule]}
            {...(rule === 'shortShotClockMs' && { max: settings.shotClockMs })}
            label={label.toLowerCase()}
            value={settings[rule]}
            format={format}
            onChange={value => dispatch(changeSettings({ [rule]: value }))}
          />
        </Row>
      ))}
    </Group>
  );
}
