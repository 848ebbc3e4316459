import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Monitor from 'lucide-react-native/icons/monitor';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLandscape } from '../../hooks/useLandscape';
import { RemoteLostBanner } from '../../components/RemoteLostBanner';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../constants/routes';
import { useAppDispatch } from '../../hooks/useStore';
import { openMatch } from '../../redux/slices/match';
import { useStyles } from './HomeScreen.styles';
import { Prompts } from './Prompts';
import { StatusStrip } from './StatusStrip';
import { Tile } from './Tile';

const TILES = [
  {
    name: 'Practice',
    detail: 'Run a routine',
    icon: ListOrdered,
    tone: 'green',
    route: 'RoutineList',
  },
  {
    name: 'Match',
    detail: 'Clocks and score',
    icon: Volleyball,
    tone: 'amber',
    route: 'LiveMatch',
  },
  { name: 'Times', detail: 'Stopwatch, history', icon: Timer, tone: 'sky', route: 'Performance' },
  {
    name: 'Displays',
    detail: 'Poolside screens',
    icon: Monitor,
    tone: 'violet',
    route: 'Displays',
  },
  {
    name: 'Settings',
    detail: 'Flicks, remote, match rules',
    icon: Settings,
    tone: 'blue',
    route: 'Settings',
  },
] as const;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const landscape = useLandscape();

  function open(route: (typeof TILES)[number]['route']): void {
    if (route === 'LiveMatch') dispatch(openMatch());
    navigation.navigate(route);
  }

  return (
    <Screen
      root
      title="Polo Timer"
      actions={
        landscape && (
          <View style={styles.stripBeside}>
            <StatusStrip />
          </View>
        )
      }
      strip={!landscape && <StatusStrip />}
    >
      <RemoteLostBanner />
      <Prompts />
      <View style={styles.grid}>
        {TILES.map(({ route, ...tile }) => (
          <Tile
            key={route}
            {...tile}
            wide={route === 'Settings' && !landscape}
            onPress={() => open(route)}
          />
        ))}
      </View>
    </Screen>
  );
}
