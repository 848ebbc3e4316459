import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { TextField } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { formatAddress } from '../../domain/display/address';
import { checkDisplay, unusedName, type Display } from '../../domain/display/display';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTypedForm } from '../../hooks/useTypedForm';
import { addDisplay, editDisplay, selectDisplays } from '../../redux/slices/displays';

interface DisplaySheetProps {
  /** Null to add one. */
  display: Display | null;
  onClose(): void;
}

export function DisplaySheet({ display, onClose }: DisplaySheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const others = useAppSelector(selectDisplays).filter(({ id }) => id !== display?.id);
  const { fields, change, changed, problems, submit } = useTypedForm(
    { name: display?.name ?? '', address: display ? formatAddress(display) : '' },
    typed => checkDisplay(typed, others),
  );

  const save = useSave('save the display', async () => {
    const place = submit();
    if (!place) return;
    await dispatch(display ? editDisplay(display.id, place) : addDisplay(place));
    onClose();
  });

  return (
    <FormSheet
      title={display ? 'Edit display' : 'Add a display'}
      changed={changed}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        label="Address"
        placeholder="192.168.1.20"
        value={fields.address}
        error={problems.address}
        autoFocus={!display}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'url'}
        onChangeText={address => change({ address })}
        onSubmitEditing={save}
      />
      <TextField
        label="Name"
        placeholder={unusedName(others)}
        value={fields.name}
        error={problems.name}
        onChangeText={name => change({ name })}
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
