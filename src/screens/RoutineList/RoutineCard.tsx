import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import type { Ask } from '../../components/useAsk';
import type { RoutineHeading } from '../../db/repositories/routines';
import { countOf } from '../../domain/text/typed';
import { formatDuration } from '../../domain/time/format';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteRoutine, duplicateRoutine } from '../../redux/slices/routines';
import { attempt } from '../../services/notices/retry';
import { useStartPractice } from './useStartPractice';

export interface RoutineCardProps {
  routine: RoutineHeading;
  ask: Ask;
}

export const RoutineCard = memo(function RoutineWithActions({
  routine: { id, name, intervalCount, totalMs },
  ask,
}: RoutineCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const start = useStartPractice(ask);

  async function remove(): Promise<void> {
    const answer = await ask({
      title: `Delete “${name}”?`,
      detail: 'Summaries of its past practices are kept.',
      choices: [{ answer: 'delete', label: 'Delete routine', look: 'danger' }],
    });
    if (answer) await attempt(`delete “${name}”`, () => dispatch(deleteRoutine(id)));
  }

  return (
    <Card>
      <View style={layout.wideRow}>
        <View style={layout.fill}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" muted>
            {countOf(intervalCount, 'interval')}
          </AppText>
        </View>
        <AppText variant="figure" maxFontSizeMultiplier={1.3}>
          {formatDuration(totalMs)}
        </AppText>
      </View>
      <View style={layout.wrap}>
        <Button
          label={`Start ${name}`}
          text="Start"
          icon={Play}
          onPress={() => start(id)}
          style={layout.grow}
        />
        <View style={layout.row}>
          <IconButton
            label={`Edit ${name}`}
            icon={Pencil}
            onPress={() => navigation.navigate('RoutineEditor', { routineId: id })}
          />
          <IconButton
            label={`Duplicate ${name}`}
            icon={Copy}
            onPress={() => attempt(`duplicate “${name}”`, () => dispatch(duplicateRoutine(id)))}
          />
          <IconButton label={`Delete ${name}`} icon={Trash2} onPress={remove} />
        </View>
      </View>
    </Card>
  );
});
