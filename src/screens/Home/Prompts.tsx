import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconSquare, TappableCard } from '../../components/Card';
import { layout } from '../../components/layout';
import { isMatchUnderWay } from '../../domain/match/match';
import { currentStep, isUnderWay } from '../../domain/practice/practice';
import { useAppSelector } from '../../hooks/useStore';
import { useColors } from '../../hooks/useTheme';
import { matchTimer } from '../../redux/slices/match';
import { practiceTimer } from '../../redux/slices/practice';
import { selectRoutines } from '../../redux/slices/routines';
import type { RootState } from '../../redux/store';
import { useStyles } from './HomeScreen.styles';

interface PromptProps {
  title: string;
  detail: string;
  icon: LucideIcon;
  onPress(): void;
}

function Prompt({ title, detail, icon, onPress }: PromptProps): ReactElement {
  return (
    <TappableCard
      label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={[layout.wideRow, useStyles().prompt]}
    >
      <IconSquare icon={icon} tone="blue" />
      <View style={layout.fill}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" muted numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <ChevronRight size={24} color={useColors().muted} />
    </TappableCard>
  );
}

// Home stays mounted under a Live screen, and must not render with each of its commands.
function practiceDetail(root: RootState): string | null {
  const practice = practiceTimer.select(root);
  if (root.live.screen || !practice || !isUnderWay(practice)) return null;
  const state = practice.phase === 'running' ? 'Running' : 'Paused';
  return `${state} · ${practice.routine.name} · ${currentStep(practice).label}`;
}

function matchDetail(root: RootState): string | null {
  const match = matchTimer.select(root);
  if (root.live.screen || !match || !isMatchUnderWay(match)) return null;
  const { running, period, score } = match;
  return `${running ? 'Running' : 'Stopped'} · Period ${period} · ${score.home}–${score.away}`;
}

/** What to do next: go back to a clock or a draft, or make a first routine. */
export function Prompts(): ReactElement {
  const { navigate } = useNavigation();
  const practice = useAppSelector(practiceDetail);
  const match = useAppSelector(matchDetail);
  const draftId = useAppSelector(root => Object.keys(root.drafts).at(-1));
  const firstRun = useAppSelector(root => selectRoutines(root).length === 0);
  return (
    <>
      {practice && (
        <Prompt
          title="Resume practice"
          detail={practice}
          icon={Play}
          onPress={() => navigate('LiveSession')}
        />
      )}
      {match && (
        <Prompt
          title="Resume match"
          detail={match}
          icon={Play}
          onPress={() => navigate('LiveMatch')}
        />
      )}
      {draftId && (
        <Prompt
          title="Continue editing"
          detail="A routine has unsaved changes."
          icon={Pencil}
          onPress={() => navigate('RoutineEditor', { routineId: draftId })}
        />
      )}
      {firstRun && !practice && !match && !draftId && (
        <Prompt
          title="Create your first routine"
          detail="Then run it with a flick."
          icon={Plus}
          onPress={() => navigate('RoutineEditor')}
        />
      )}
    </>
  );
}
