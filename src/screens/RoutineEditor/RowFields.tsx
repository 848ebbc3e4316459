import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { optionsFrom } from '../../components/Chips';
import { FieldError, TextField, useFieldStyles } from '../../components/Field';
import { layout } from '../../components/layout';
import { Select } from '../../components/Select';
import { Stepper, type StepperProps } from '../../components/Stepper';
import { Tappable } from '../../components/Tappable';
import type { RowChange } from '../../domain/routine/draft/edits';
import type { FieldMessages } from '../../domain/routine/draft/rowProblems';
import type { IntervalRow, SetRow } from '../../domain/routine/draft/rows';
import { KIND_NAMES, ROUTINE_LIMITS } from '../../domain/routine/routine';
import { formatDuration } from '../../domain/time/format';
import { SECOND } from '../../domain/time/units';
import { useStyles } from './RoutineEditorScreen.styles';
import { formatChange } from './rowWords';

const { minStepMs, maxStepMs, maxRepeats } = ROUTINE_LIMITS;
const TIME_RANGE = { max: maxStepMs, step: 5 * SECOND };
const COUNT_RANGE = { min: 1, max: maxRepeats };

interface FieldsProps<Shown> {
  row: Shown;
  messages: FieldMessages;
  onChange(change: RowChange): void;
  onKeypad(): void;
}

function StepperField({ error, ...stepper }: StepperProps & { error?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={layout.wrap}>
        <AppText variant="label" style={styles.stepperLabel}>
          {stepper.label}
        </AppText>
        <View style={styles.stepper}>
          <Stepper {...stepper} label={stepper.label.toLowerCase()} />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

function DurationField({
  onKeypad,
  ...stepper
}: Omit<StepperProps, 'max'> & { error?: string; onKeypad(): void }): ReactElement {
  const { box, invalid } = useFieldStyles();
  const shown = formatDuration(stepper.value);
  return (
    <StepperField {...TIME_RANGE} {...stepper}>
      <Tappable
        label={`${stepper.label}: ${shown}`}
        accessibilityHint="Opens the keypad"
        onPress={onKeypad}
        style={[box, stepper.error !== undefined && invalid, layout.grow, layout.centre]}
      >
        <AppText variant="figure" maxFontSizeMultiplier={1.4}>
          {shown}
        </AppText>
      </Tappable>
    </StepperField>
  );
}

export function IntervalFields({
  row,
  messages,
  onChange,
  onKeypad,
}: FieldsProps<IntervalRow>): ReactElement {
  return (
    <>
      <TextField label="Label" value={row.label} onChangeText={label => onChange({ label })} />
      <Select
        label="Kind"
        options={optionsFrom(KIND_NAMES)}
        value={row.kind}
        onChange={kind => onChange({ kind })}
      />
      <DurationField
        label="Duration"
        min={minStepMs}
        value={row.durationMs}
        error={messages.durationMs}
        onChange={durationMs => onChange({ durationMs })}
        onKeypad={onKeypad}
      />
      <StepperField
        {...COUNT_RANGE}
        label="Repeats"
        value={row.repeats}
        onChange={repeats => onChange({ repeats })}
      />
    </>
  );
}

export function SetFields({
  row,
  messages,
  onChange,
  onKeypad,
}: FieldsProps<SetRow>): ReactElement {
  return (
    <>
      <StepperField
        {...COUNT_RANGE}
        label="Rounds"
        value={row.repeats}
        onChange={repeats => onChange({ repeats })}
      />
      <DurationField
        label="Rest between"
        min={0}
        value={row.restBetweenMs}
        error={messages.restBetweenMs}
        onChange={restBetweenMs => onChange({ restBetweenMs })}
        onKeypad={onKeypad}
      />
      <StepperField
        {...TIME_RANGE}
        label="Work each round"
        min={-maxStepMs}
        value={row.changePerRoundMs}
        format={ms => (ms === 0 ? 'Same' : formatChange(ms))}
        error={messages.changePerRoundMs}
        onChange={changePerRoundMs => onChange({ changePerRoundMs })}
      />
      <FieldError message={messages.items} />
    </>
  );
}
