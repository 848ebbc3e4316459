import type { ReactElement } from 'react';
import {
  chosenDrill,
  drillKey,
  drillTitle,
  NEW_DRILL,
  type Drill,
  type DrillField,
  type DrillForm,
} from '../../domain/performance/drill';
import type { TypedForm } from '../../hooks/useTypedForm';
import type { Option } from '../Chips';
import { TextField } from '../Field';
import { Select } from '../Select';

export const drillOption = (drill: Drill): Option<string> => ({
  value: drillKey(drill),
  label: drillTitle(drill),
});

export interface DrillFieldsProps {
  form: TypedForm<DrillForm, unknown, DrillField>;
  known: Drill[];
}

/** The drill picker, with the fields for a new drill. */
export function DrillFields({ form, known }: DrillFieldsProps): ReactElement {
  const { fields, change, problems } = form;
  const chosen = chosenDrill(fields, known);
  return (
    <>
      {known.length > 0 && (
        <Select
          label="Drill"
          options={[{ value: NEW_DRILL, label: 'New drill…' }, ...known.map(drillOption)]}
          value={chosen ? drillKey(chosen) : NEW_DRILL}
          onChange={choice => change({ choice })}
        />
      )}
      {!chosen && (
        <>
          <TextField
            label="Drill name"
            placeholder="e.g. 100 m free"
            value={fields.name}
            error={problems.name}
            onChangeText={name => change({ name, choice: NEW_DRILL })}
          />
          <TextField
            label="Distance in metres (optional)"
            inputMode="numeric"
            value={fields.distance}
            error={problems.distance}
            onChangeText={distance => change({ distance, choice: NEW_DRILL })}
          />
        </>
      )}
    </>
  );
}
