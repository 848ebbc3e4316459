import { useNavigation } from '@react-navigation/native';
import { isUnderWay } from '../../domain/practice/practice';
import { useAppDispatch } from '../../hooks/useStore';
import { openPractice, practiceTimer } from '../../redux/slices/practice';
import { attempt } from '../../services/notices/retry';
import type { Ask } from '../../components/useAsk';

/** Opens a routine in the Live Session, asking first if that would end another practice. */
export function useStartPractice(ask: Ask): (routineId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return async routineId => {
    const open = dispatch((_, getState) => practiceTimer.select(getState()));
    const answer =
      open && isUnderWay(open)
        ? await ask({
            title: `“${open.routine.name}” is under way`,
            choices: [
              { answer: 'resume', label: 'Go back to it' },
              { answer: 'open', label: 'End it and start anew', look: 'warning' },
            ],
          })
        : 'open';
    if (answer === null) return;
    await attempt('open the routine', async () => {
      if (answer === 'open') await dispatch(openPractice(routineId));
      navigation.navigate('LiveSession');
    });
  };
}
