import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { layout } from './layout';
import { Sheet, type SheetProps } from './Sheet';
import { useDiscardQuestion } from './useDiscardQuestion';

export interface FormSheetProps extends SheetProps {
  changed: boolean;
  onSave(): void;
  /** Under the buttons: Delete, say. */
  extra?: ReactNode;
}

export function FormSheet({
  title,
  changed,
  onSave,
  onClose,
  extra,
  children,
}: FormSheetProps): ReactElement {
  const { mayDiscard, dialog } = useDiscardQuestion(changed);
  async function cancel(): Promise<void> {
    if (await mayDiscard()) onClose();
  }
  return (
    <Sheet title={title} onClose={cancel}>
      {children}
      <View style={layout.row}>
        <Button label="Cancel" look="quiet" style={layout.fill} onPress={cancel} />
        <Button label="Save" style={layout.fill} onPress={onSave} />
      </View>
      {extra}
      {dialog}
    </Sheet>
  );
}
