import { StackActions, useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Type from 'lucide-react-native/icons/type';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAsk } from '../../components/useAsk';
import { readDraft } from '../../domain/routine/draft/draft';
import { routineProblems } from '../../domain/routine/validate';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../hooks/useStore';
import { keepDraft } from '../../redux/slices/drafts';
import { saveRoutine } from '../../redux/slices/routines';
import { showNotice } from '../../services/notices/toast';
import { ListView } from './ListView';
import { SaveBar } from './SaveBar';
import { TextView } from './TextView';
import { useDraft, type Opened } from './useDraft';

export function Editor(opened: Opened): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { ask, dialog } = useAsk();
  const controls = useDraft(opened);
  const { draft } = controls;
  const [asText, setAsText] = useState(draft.text !== null);
  const [refusedSaves, setRefusedSaves] = useState(0);
  const isSaved = useRef(false);
  // A long text is read a step behind the typing.
  const settledDraft = useDeferredValue(draft);
  const reading = useMemo(() => readDraft(settledDraft), [settledDraft]);

  function showList(): void {
    const result = readDraft(draft);
    if (!result.ok) return showNotice(`Fix line ${result.line} first.`);
    controls.replace(result.routine);
    setAsText(false);
  }

  const save = useSave('save the routine', async () => {
    const result = readDraft(draft);
    if (!result.ok || routineProblems(result.routine).length > 0) {
      if (asText) showList();
      return setRefusedSaves(count => count + 1);
    }
    await dispatch(saveRoutine(opened.id, result.routine));
    isSaved.current = true;
    navigation.dispatch(StackActions.popTo('RoutineList'));
  });

  useLeaveGuard(controls.edited, async () => {
    if (isSaved.current) return true;
    const answer = await ask({
      title: 'Save your changes?',
      choices: [
        { answer: 'save', label: 'Save changes' },
        { answer: 'discard', label: 'Discard changes', look: 'warning' },
      ],
      cancelLabel: 'Keep editing',
    });
    if (answer === 'save') void save();
    if (answer === 'discard') dispatch(keepDraft(opened.id, null));
    return answer === 'discard';
  });

  return (
    <Screen
      title="Routine"
      scroll={false}
      actions={
        <Button
          label={asText ? 'Edit as list' : 'Edit as text'}
          text={asText ? 'List' : 'Text'}
          icon={asText ? ListOrdered : Type}
          look="header"
          maxTextScale={1.3}
          onPress={asText ? showList : () => setAsText(true)}
        />
      }
      footer={<SaveBar reading={reading} onSave={save} />}
    >
      {asText ? (
        <TextView draft={draft} onChange={controls.setText} />
      ) : (
        <ListView {...controls} refusedSaves={refusedSaves} />
      )}
      {dialog}
    </Screen>
  );
}
