import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Droplets from 'lucide-react-native/icons/droplets';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE, TARGET } from '../../constants/theme';
import { useLandscape } from '../../hooks/useLandscape';
import { useAwakeWhileFocused, useLiveScreen } from '../../hooks/useLiveScreen';
import { useAppSelector } from '../../hooks/useStore';
import { themedStyles } from '../../hooks/useTheme';
import type { TimerName } from '../../redux/liveTimer';
import { IconButton } from '../Button';
import { layout } from '../layout';
import { RemoteLostBanner } from '../RemoteLostBanner';
import { GestureIndicator, type SelectHints } from './GestureIndicator';
import { WetLock } from './WetLock';

export interface LiveFrameProps {
  timer: TimerName;
  selectHints: SelectHints;
  /** The clock is over, so the screen may sleep. */
  over?: boolean;
  /** The clocks; they get all the room that the controls leave. */
  children: ReactNode;
  /** Under the clocks when upright, beside them on the phone's side. */
  controls: ReactNode;
}

/** What every Live screen has: flicks, the remote, keys, a screen kept awake and the wet lock. */
export function LiveFrame({
  timer,
  over,
  children,
  controls,
  selectHints,
}: LiveFrameProps): ReactElement {
  const styles = useStyles();
  const landscape = useLandscape();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const dark = useAppSelector(root => root.settings.theme === 'dark');
  const [locked, setLocked] = useState(false);
  useLiveScreen(timer);
  useAwakeWhileFocused(timer, !over);

  return (
    <View style={styles.screen}>
      {focused && <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />}
      <SafeAreaView
        style={[layout.fill, landscape && styles.sideways, locked && styles.untouchable]}
      >
        <View style={styles.stage}>
          <View style={layout.row}>
            <IconButton label="Go back" icon={ArrowLeft} onPress={navigation.goBack} />
            <GestureIndicator selectHints={selectHints} />
            <IconButton label="Wet lock" icon={Droplets} onPress={() => setLocked(true)} />
          </View>
          <RemoteLostBanner />
          {children}
        </View>
        <View aria-hidden={locked} style={[landscape && styles.beside, locked && styles.faded]}>
          {controls}
        </View>
      </SafeAreaView>
      {locked && <WetLock landscape={landscape} onUnlock={() => setLocked(false)} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sideways: { flexDirection: 'row' },
  stage: { flex: 1, padding: SPACE.sm, gap: SPACE.sm },
  beside: {
    width: 3 * TARGET.live + 3 * SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  untouchable: { pointerEvents: 'none' },
  faded: { opacity: 0.15 },
}));
