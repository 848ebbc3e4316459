import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { layout } from '../../components/layout';
import { useLandscape } from '../../hooks/useLandscape';
import { KIND_TONES } from '../../constants/theme';
import {
  currentStep,
  nextStep,
  type Practice,
  type PracticePhase,
} from '../../domain/practice/practice';
import { KIND_NAMES } from '../../domain/routine/routine';
import type { Round, Step } from '../../domain/routine/steps';
import { formatDuration } from '../../domain/time/format';
import { useColors } from '../../hooks/useTheme';
import { Dial } from './Dial';
import { useStyles } from './LiveSessionScreen.styles';

const STOPPED_WORDS: Partial<Record<PracticePhase, string>> = { idle: 'Ready', paused: 'Paused' };

const count = (round: Round): string => `${round.number}/${round.of}`;

const roundsOf = ({ setRounds, round }: Step): string =>
  (setRounds.length > 0 ? `Set ${setRounds.map(count).join(', ')} · ` : '') +
  `Round ${count(round)}`;

// The digits come first here: larger system text may not push them off the panel.
const Fact = (props: AppTextProps): ReactElement => (
  <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.15} {...props} />
);

/** Coloured by its kind while the clock runs, and blank while it does not. */
export function StepPanel({ practice }: { practice: Practice }): ReactElement {
  const styles = useStyles();
  const landscape = useLandscape();
  const { at, phase, leadInMs, remainingMs, lengthMs } = practice;
  const step = currentStep(practice);
  const leadingIn = leadInMs > 0;
  const next = leadingIn ? step : nextStep(practice);
  const tone = useColors().tones[leadingIn ? 'violet' : KIND_TONES[step.kind]];
  const running = phase === 'running';
  const state = [STOPPED_WORDS[phase], leadingIn ? 'Lead-in' : KIND_NAMES[step.kind]];

  return (
    <View
      style={[
        styles.panel,
        running ? { backgroundColor: tone.soft, borderColor: tone.strong } : styles.stopped,
      ]}
    >
      <View style={styles.facts}>
        <Fact variant="overline" color={tone.text} style={layout.shrink}>
          {state.filter(Boolean).join(' · ')}
        </Fact>
        <Fact>{roundsOf(step)}</Fact>
      </View>
      <Fact
        role="heading"
        variant="title"
        centred
        style={landscape ? styles.labelSideways : styles.label}
      >
        {leadingIn ? 'Get ready' : step.label}
      </Fact>
      <Dial
        reading={{ at, ms: leadInMs || remainingMs, rate: running ? -1 : 0 }}
        lengthMs={leadInMs || lengthMs}
        color={tone.strong}
      />
      <Fact variant="heading" centred ellipsizeMode="middle">
        {next ? `Next: ${next.label} · ${formatDuration(next.durationMs)}` : 'Last interval'}
      </Fact>
    </View>
  );
}
