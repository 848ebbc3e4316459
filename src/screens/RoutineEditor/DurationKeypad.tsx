import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { layout } from '../../components/layout';
import { Digits } from '../../components/live/Digits';
import { useLandscape } from '../../hooks/useLandscape';
import { Tappable } from '../../components/Tappable';
import { typedAsClock, typedMs, withDigits } from '../../domain/routine/draft/keypad';
import { formatCountdown } from '../../domain/time/format';
import { useStyles } from './RoutineEditorScreen.styles';

const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '00', '0'];

export function DurationKeypad({
  ms,
  onChange,
}: {
  ms: number;
  onChange(ms: number): void;
}): ReactElement {
  const styles = useStyles();
  const keyStyle = [styles.key, useLandscape() && styles.keySideways];
  // Null until the first key, which replaces the old time.
  const [typed, setTyped] = useState<string | null>(null);

  function type(next: string): void {
    setTyped(next);
    onChange(typedMs(next));
  }

  return (
    <>
      <Digits text={typed === null ? formatCountdown(ms) : typedAsClock(typed)} size={64} />
      <View style={layout.wrap}>
        {KEYS.map(key => (
          <Tappable
            key={key}
            label={key}
            onPress={() => type(withDigits(typed ?? '', key))}
            style={keyStyle}
          >
            <AppText variant="figure" maxFontSizeMultiplier={1.4}>
              {key}
            </AppText>
          </Tappable>
        ))}
        <IconButton
          label="Delete digit"
          icon={Delete}
          onPress={() => type((typed ?? '').slice(0, -1))}
          style={keyStyle}
        />
      </View>
    </>
  );
}
