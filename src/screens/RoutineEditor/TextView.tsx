import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { layout } from '../../components/layout';
import type { Draft } from '../../domain/routine/draft/draft';
import { MAX_TEXT_LENGTH, TOO_LONG } from '../../domain/routine/text/parse';
import { printRoutine } from '../../domain/routine/text/print';
import { showNotice } from '../../services/notices/toast';
import { useStyles } from './RoutineEditorScreen.styles';

const EXAMPLE = `For example:
Tuesday legs
Warm-up 5:00
8 x 50 head-up on :50
3 x (45s eggbeater, rest 15s), 1:00 between rounds`;

export function TextView({
  draft,
  onChange,
}: {
  draft: Draft;
  onChange(text: string): void;
}): ReactElement {
  const text = useMemo(() => draft.text ?? printRoutine(draft), [draft]);
  const [refused, setRefused] = useState(false);

  function change(typed: string): void {
    const tooLong = typed.length > MAX_TEXT_LENGTH;
    setRefused(tooLong);
    if (!tooLong) onChange(typed);
  }

  async function copy(): Promise<void> {
    showNotice((await setStringAsync(text)) ? 'Copied.' : 'Could not copy.');
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.page, layout.grow]}
    >
      <TextField
        label="Name, then an interval or a set on each line"
        error={refused ? `${TOO_LONG.cause} It was not added.` : null}
        value={text}
        onChangeText={change}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={useStyles().whiteboard}
      />
      <AppText variant="caption" muted>
        {EXAMPLE}
      </AppText>
      <Button label="Copy text" icon={Copy} look="tinted" onPress={copy} />
    </ScrollView>
  );
}
