import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { DrillFields } from '../../components/times/DrillFields';
import { FormSheet } from '../../components/FormSheet';
import { checkDrill, UNTOUCHED_DRILL_FORM } from '../../domain/performance/drill';
import { hasFinished, type Stopwatch } from '../../domain/performance/stopwatch';
import { countOf } from '../../domain/text/typed';
import { useKnownDrills } from '../../hooks/useKnownDrills';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTypedForm } from '../../hooks/useTypedForm';
import { selectAthlete } from '../../redux/slices/athletes';
import { saveHeat } from '../../redux/slices/stopwatch';
import { showNotice } from '../../services/notices/toast';

export function SaveSheet({ watch, onClose }: { watch: Stopwatch; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const known = useKnownDrills(watch.drill);
  const form = useTypedForm(UNTOUCHED_DRILL_FORM, typed => checkDrill(typed, known));
  const times = countOf(watch.lanes.filter(hasFinished).length, 'swim time');
  const untimed = useAppSelector(root =>
    watch.lanes
      .filter(lane => !hasFinished(lane))
      .map(lane => selectAthlete(root, lane.athleteId)?.name)
      .join(', '),
  );
  const save = useSave('save the times', async () => {
    const drill = form.submit();
    if (!drill) return;
    await dispatch(saveHeat(watch, drill));
    onClose();
    showNotice(`Saved ${times}`);
  });

  return (
    <FormSheet title={`Save ${times}`} changed={form.changed} onSave={save} onClose={onClose}>
      <DrillFields form={form} known={known} />
      {untimed !== '' && <Notice title="Left out, with no finish" detail={untimed} />}
    </FormSheet>
  );
}
