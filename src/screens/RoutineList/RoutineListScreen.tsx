import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { useAsk } from '../../components/useAsk';
import type { ScreenProps } from '../../constants/routes';
import { useAppSelector } from '../../hooks/useStore';
import { selectRoutines } from '../../redux/slices/routines';
import { RoutineCard } from './RoutineCard';

export function RoutineListScreen({ navigation }: ScreenProps<'RoutineList'>): ReactElement {
  const routines = useAppSelector(selectRoutines);
  const { ask, dialog } = useAsk();
  const list = useRef<FlatList>(null);
  const create = (): void => navigation.navigate('RoutineEditor');

  // A routine that was just saved or duplicated goes to the top, where it has to be seen.
  const [newest] = routines;
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [newest]);

  if (!newest) {
    return (
      <Screen title="Practice">
        <EmptyState
          icon={ListOrdered}
          tone="green"
          title="No routines yet"
          detail="Build one from presets, or type it as you would on the whiteboard."
        >
          <Button label="Create routine" icon={Plus} onPress={create} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Practice"
      scroll={false}
      actions={
        <Button
          label="New routine"
          text="New"
          icon={Plus}
          look="header"
          maxTextScale={1.3}
          onPress={create}
        />
      }
    >
      <FlatList
        ref={list}
        data={routines}
        renderItem={({ item }) => <RoutineCard routine={item} ask={ask} />}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={layout.page}
      />
      {dialog}
    </Screen>
  );
}
