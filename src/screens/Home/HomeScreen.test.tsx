import { setGyroscopePresent } from '../../../test/fakes/react-native-sensors';
import { button, launch, screen } from '../../../test/support/app';

test('a first run shows the tiles, an empty status strip and one prompt', async () => {
  await launch();
  const names = screen.getAllByRole('button').map(each => each.props.accessibilityLabel);
  expect(names).toEqual([
    'Displays: 0/0',
    'Remote: None',
    'Gestures: On',
    'Create your first routine',
    'Practice',
    'Match',
    'Times',
    'Displays',
    'Settings',
  ]);
});

test('the status strip says when there is no motion sensor', async () => {
  setGyroscopePresent(false);
  await launch();
  expect(button('Gestures: No sensor')).toBeOnTheScreen();
});
