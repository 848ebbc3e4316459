import {
  button,
  choose,
  doubleFlick,
  flick,
  kill,
  launch,
  PEAK_MS,
  played,
  screen,
  tap,
  wait,
} from '../../../test/support/app';
import { matchTimer } from '../../redux/slices/match';
import { now } from '../../services/clock/clock';

function expectBoard(figures) {
  for (const [mode, text] of Object.entries(figures)) {
    expect(screen.getByTestId(mode)).toHaveTextContent(text);
  }
}

test('acceptance 5: with the game clock running, a double flick resets the shot clock to 30 s', async () => {
  const store = await launch();
  await tap('Match', 'Start');
  await wait(12_000);
  const peakAt = now() + PEAK_MS;
  await doubleFlick();
  expect(matchTimer.selectAt(store.getState(), peakAt)).toMatchObject({
    shotMs: 30_000,
    running: true,
  });
  expectBoard({ shotClock: '29', gameTime: '7:46' });
  expect(played).toEqual(['start', 'skip']);
});

test('acceptance 6: the shot clock running out from 3 s sounds the horn and stops the game clock', async () => {
  await launch();
  await tap('Match', 'Start');
  await wait(27_000);
  expectBoard({ shotClock: '3' });
  await wait(2999);
  expect(played).toEqual(['start']);
  await wait(1);
  expect(played).toEqual(['start', 'horn']);
  await wait(5000);
  expectBoard({ shotClock: '0', gameTime: '7:30' });
});

test('in score mode with the clocks stopped, flicks score, as the screen says', async () => {
  await launch();
  await tap('Match');
  await choose('Score');
  expect(screen.getByText('Double flick: Away +1')).toBeOnTheScreen();
  await flick();
  await doubleFlick();
  await tap('Home +1', 'Home +1', 'Away −1', 'Away −1', 'Undo');
  expectBoard({ score: '3–1', gameTime: '8:00' });
});

test('a timeout stops the clocks, and a killed match resumes whole', async () => {
  await launch();
  await tap('Match', 'Start', 'Away +1');
  await wait(4000);
  await tap('Home timeout, 2 left');
  await wait(60_000);
  await tap('Shot 20', 'Start');
  await kill();
  await wait(5000);
  await launch();
  await tap('Resume match');
  expectBoard({ score: '0–1', gameTime: '7:51', shotClock: '15' });
  expect(button('Home timeout, 1 left')).toBeOnTheScreen();
});

test('an ended match shows its result until a new one is set up', async () => {
  await launch();
  await tap('Match', 'Home +1', 'Go back', 'End match');
  expect(screen.getByText('Match finished')).toBeOnTheScreen();
  await tap('New match');
  expectBoard({ score: '0–0' });
  await kill();
  await launch();
  expect(screen.queryByText('Resume match')).toBeNull();
});
