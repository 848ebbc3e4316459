import Plus from 'lucide-react-native/icons/plus';
import { useReducer, useRef, useState, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Group';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { AthleteSheet } from '../../components/times/AthleteSheet';
import { DrillFields } from '../../components/times/DrillFields';
import { NoAthletes } from '../../components/times/NoAthletes';
import { RowList } from '../../components/times/RowList';
import { useDiscardQuestion } from '../../components/useDiscardQuestion';
import type { Athlete } from '../../domain/performance/athlete';
import { checkOptionalDrill, UNTOUCHED_DRILL_FORM } from '../../domain/performance/drill';
import type { Stopwatch } from '../../domain/performance/stopwatch';
import { countOf } from '../../domain/text/typed';
import { useKnownDrills } from '../../hooks/useKnownDrills';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTypedForm } from '../../hooks/useTypedForm';
import { selectTeam } from '../../redux/slices/athletes';
import { setUpHeat } from '../../redux/slices/stopwatch';
import { AthleteChoice } from './AthleteChoice';

const toggled = (ids: string[], id: string): string[] =>
  ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id];

/** Takes the Live screen's place, so that no flick starts the clock while the coach types. */
export function HeatSetUp({ watch, onClose }: { watch: Stopwatch; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const team = useAppSelector(selectTeam);
  const known = useKnownDrills(watch.drill);
  const form = useTypedForm(UNTOUCHED_DRILL_FORM, typed => checkOptionalDrill(typed, known));
  const inLanes = watch.lanes.map(lane => lane.athleteId);
  const [ids, toggle] = useReducer(toggled, inLanes);
  const [adding, setAdding] = useState(false);
  const list = useRef<FlatList<Athlete>>(null);
  const { mayDiscard, dialog } = useDiscardQuestion(form.changed || !shallowEqual(ids, inLanes));

  // Back returns to the stopwatch.
  useLeaveGuard(true, async () => {
    if (await mayDiscard()) onClose();
    return false;
  });

  function done(): void {
    const drill = form.submit();
    if (drill === undefined) return list.current?.scrollToOffset({ offset: 0 });
    dispatch(setUpHeat(ids, drill));
    onClose();
  }

  function closeAthlete(added?: Athlete): void {
    if (added) toggle(added.id);
    setAdding(false);
  }

  return (
    <Screen
      title="Set up"
      subtitle={`${countOf(ids.length, 'athlete')} chosen`}
      scroll={false}
      footer={
        <View style={layout.row}>
          <Button
            label="Add athlete"
            icon={Plus}
            look="tinted"
            style={layout.shrink}
            onPress={() => setAdding(true)}
          />
          <Button label="Done" style={layout.grow} onPress={done} />
        </View>
      }
    >
      <RowList
        ref={list}
        rows={team}
        renderRow={athlete => (
          <AthleteChoice athlete={athlete} place={ids.indexOf(athlete.id) + 1} onToggle={toggle} />
        )}
        header={
          <>
            <DrillFields form={form} known={known} />
            {team.length > 0 ? (
              <SectionTitle>Athletes: tap in lane order</SectionTitle>
            ) : (
              <NoAthletes />
            )}
          </>
        }
      />
      {adding && <AthleteSheet onClose={closeAthlete} />}
      {dialog}
    </Screen>
  );
}
