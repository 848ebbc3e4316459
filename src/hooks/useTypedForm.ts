import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Checked, Problems } from '../domain/text/typed';

export interface TypedForm<Fields, Value, Field extends string> {
  fields: Fields;
  change(some: Partial<Fields>): void;
  changed: boolean;
  /** Empty until the first `submit`; from then on they follow the typing. */
  problems: Problems<Field>;
  /** Undefined while there are problems. */
  submit(): Value | undefined;
}

export function useTypedForm<Fields extends object, Value, Field extends string>(
  initial: Fields,
  check: (fields: Fields) => Checked<Value, Field>,
): TypedForm<Fields, Value, Field> {
  const [fields, setFields] = useState(initial);
  const [refused, setRefused] = useState(false);
  return {
    fields,
    change: some => setFields(all => ({ ...all, ...some })),
    changed: !shallowEqual(fields, initial),
    problems: (refused && check(fields).problems) || {},
    submit() {
      const { value } = check(fields);
      setRefused(value === undefined);
      return value;
    },
  };
}
