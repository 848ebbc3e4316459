import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonLook } from './Button';
import { layout } from './layout';
import { Sheet } from './Sheet';

export interface Question<Answer extends string> {
  title: string;
  detail?: string;
  choices: { answer: Answer; label: string; look?: ButtonLook }[];
  cancelLabel?: string;
}

/** Resolves to null when the question is cancelled. */
export type Ask = <Answer extends string>(question: Question<Answer>) => Promise<Answer | null>;

type OpenQuestion = Question<string> & { resolve(answer: string | null): void };

/** The app's confirm card. Render `dialog` anywhere in the screen, or inside an open Sheet. */
export function useAsk(): { ask: Ask; dialog: ReactElement | null } {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const ask = useCallback(
    (question: Question<string>) =>
      new Promise<string | null>(resolve => setOpen({ ...question, resolve })),
    [],
  ) as Ask;

  function close(answer: string | null): void {
    setOpen(null);
    open?.resolve(answer);
  }

  const dialog = open && (
    <Sheet title={open.title} onClose={() => close(null)}>
      {open.detail ? (
        <AppText muted centred>
          {open.detail}
        </AppText>
      ) : null}
      <View style={layout.stack}>
        {open.choices.map(({ answer, label, look }) => (
          <Button key={answer} label={label} look={look} onPress={() => close(answer)} />
        ))}
        <Button label={open.cancelLabel ?? 'Cancel'} look="quiet" onPress={() => close(null)} />
      </View>
    </Sheet>
  );
  return { ask, dialog };
}
