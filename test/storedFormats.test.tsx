// Each folder in fixtures/ was written by a released version of the app, and is never edited.
import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { selectDisplays } from '../src/redux/slices/displays';
import { storedItems } from './fakes/async-storage';
import { databaseFile } from './fakes/op-sqlite';
import { button, launch, screen, tap } from './support/app';
import { windDownBluetooth } from './support/remote';
import { TEXT_FIELD } from './support/routines';

jest.mock('../src/services/displays/socketTransport', () => ({
  socketTransport: require('./support/localTransport').localTransport,
}));

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

describe.each(['format-1'])('what was stored in %s opens whole', format => {
  let store;

  beforeEach(async () => {
    const folder = path.join(__dirname, 'fixtures', format);
    copyFileSync(path.join(folder, 'polo-timer.db'), databaseFile());
    const values = require(path.join(folder, 'stored-values.json'));
    for (const key in values) storedItems.set(key, values[key]);
    jest.setSystemTime(new Date(2030, 0, 1));
    store = await launch();
  });
  afterEach(windDownBluetooth);

  test('settings, gestures, the display and the remote', () => {
    const { settings, gestures, remote } = store.getState();
    expect(settings).toMatchObject({
      periodLengthMs: 450_000,
      periods: 3,
      shotClockMs: 28_000,
      shortShotClockMs: 18_000,
      timeouts: 3,
      beep: false,
      vibrate: false,
      theme: 'dark',
      clockPrecision: 'tenths',
      leadIn: 'onTheTop',
    });
    expect(gestures.profile).toMatchObject({
      sensitivity: 'high',
      thresholdRadS: 7,
      resetEnabled: false,
    });
    expect(selectDisplays(store.getState())).toMatchObject([
      { name: 'Deep end', host: 'pool-tv.local', port: 9000, content: 'score', brightness: 9 },
    ]);
    expect(remote.button).toMatchObject({ name: 'iTAG 2E01', doubleAction: 'nextInterval' });
  });

  test('a nested routine and a draft', async () => {
    await tap('Practice', 'Edit Légs', 'Edit as text');
    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue(
      'Légs 3 x ( 2 x ( 0:45 eggbeater 0:15 rest ) 2 x 0:30 shot clock ), 1:00 between rounds, minus 5s each round',
    );
    await tap('Go back', 'Go back', 'Continue editing');
    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('Thursday 4 x 50 on');
  });

  test('a paused practice and a stopped match', async () => {
    await tap('Resume practice');
    expectTexts('eggbeater', 'Set 1/3, 2/2 · Round 1/1', '0:35.0', '9:20 left');
    await tap('Go back', 'Leave and keep it', 'Resume match');
    expectTexts('Period 1/3 · Stopped', '7:18', '2–1', 'Home T/O (3)', 'Away T/O (2)');
    expect(screen.getByTestId('time')).toHaveTextContent('16');
  });

  test('a past practice, an unsaved heat, and the times of present and deleted athletes', async () => {
    await tap('Times', /^Sprints.*deleted routine/);
    expectTexts('0:14 of 0:20', '0:10 of 0:10', '0:06');
    await tap('Go back', 'Stopwatch');
    expectTexts('Not saved yet · 100 m free', '1:04.2');
    await tap('Go back', 'Athletes', /^Ana/);
    expectTexts('1:07.25', 'Best 1:05.3', /0:31\.5/);
    await tap('Go back', /^美咲/);
    expect(button(/^1:10\.0, .*2027, best$/)).toBeOnTheScreen();
  });
});
