import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAsk, type Question } from '../../components/useAsk';
import type { Athlete } from '../../domain/performance/athlete';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteAthleteAndRecords, saveAthlete } from '../../redux/slices/athletes';

const KEEP = { answer: 'keep', label: 'Keep their records' } as const;
const DELETE = { answer: 'delete', label: 'Delete their records', look: 'danger' } as const;

const questionFor = ({ name, archived }: Athlete): Question<'keep' | 'delete'> => ({
  title: `Delete ${name}?`,
  detail: archived
    ? 'Deleted records cannot be brought back.'
    : 'Kept records stay at the end of this list. Deleted records cannot be brought back.',
  choices: archived ? [DELETE] : [KEEP, DELETE],
});

interface DeleteAthleteProps {
  athlete: Athlete;
  onDeleted(): void;
}

export function DeleteAthlete({ athlete, onDeleted }: DeleteAthleteProps): ReactElement {
  const dispatch = useAppDispatch();
  const { ask, dialog } = useAsk();
  const keepRecords = useRef(true);
  const remove = useSave('delete the athlete', async () => {
    await dispatch(
      keepRecords.current
        ? saveAthlete({ ...athlete, archived: true })
        : deleteAthleteAndRecords(athlete.id),
    );
    onDeleted();
  });

  async function askFirst(): Promise<void> {
    const answer = await ask(questionFor(athlete));
    if (!answer) return;
    keepRecords.current = answer === 'keep';
    await remove();
  }

  return (
    <>
      <Button label="Delete athlete" icon={Trash2} look="warning" onPress={askFirst} />
      {dialog}
    </>
  );
}
