import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { useAsk } from '../../components/useAsk';
import { formatAddress } from '../../domain/display/address';
import {
  readDisplayForm,
  unusedName,
  type Display,
  type DisplayForm,
} from '../../domain/display/display';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { addDisplay, editDisplay, selectDisplays } from '../../redux/slices/displays';

interface DisplaySheetProps {
  /** Null to add one. */
  display: Display | null;
  onClose(): void;
}

export function DisplaySheet({ display, onClose }: DisplaySheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { ask, dialog } = useAsk();
  const others = useAppSelector(selectDisplays).filter(({ id }) => id !== display?.id);
  const saved = { name: display?.name ?? '', address: display ? formatAddress(display) : '' };
  const [form, setForm] = useState<DisplayForm>(saved);
  const [problems, setProblems] = useState<Partial<DisplayForm>>({});

  const typeInto = (field: keyof DisplayForm) => (text: string) => {
    setForm({ ...form, [field]: text });
    setProblems({ ...problems, [field]: undefined });
  };

  const save = useSave('save the display', async () => {
    const result = readDisplayForm(form, others);
    if (!result.ok) return setProblems(result.problems);
    await dispatch(display ? editDisplay(display.id, result.place) : addDisplay(result.place));
    onClose();
  });

  async function cancel(): Promise<void> {
    if (form.name === saved.name && form.address === saved.address) return onClose();
    const answer = await ask({
      title: 'Discard what you typed?',
      choices: [{ answer: 'discard', label: 'Discard', look: 'danger' }],
      cancelLabel: 'Keep editing',
    });
    if (answer) onClose();
  }

  return (
    <Sheet title={display ? 'Edit display' : 'Add a display'} onClose={cancel}>
      <TextField
        label="Address"
        placeholder="192.168.1.20"
        value={form.address}
        error={problems.address}
        autoFocus={!display}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'url'}
        onChangeText={typeInto('address')}
        onSubmitEditing={save}
      />
      <TextField
        label="Name"
        placeholder={unusedName(others)}
        value={form.name}
        error={problems.name}
        onChangeText={typeInto('name')}
        onSubmitEditing={save}
      />
      <View style={layout.row}>
        <Button label="Cancel" look="quiet" onPress={cancel} style={layout.fill} />
        <Button label="Save" onPress={save} style={layout.fill} />
      </View>
      {dialog}
    </Sheet>
  );
}
