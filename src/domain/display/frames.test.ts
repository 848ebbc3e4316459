import { EMPTY_SCENE } from '../../../test/support/frames';
import { matchMachine } from '../match/machine';
import { newMatch } from '../match/match';
import { newPractice } from '../practice/practice';
import { DEFAULT_SETTINGS, matchRulesOf } from '../settings/settings';
import { CONTENTS } from './display';
import { framesAt, shownPart } from './frames';
import { readFrame, toLine } from './wire';

const EVENING = new Date(2027, 0, 5, 18, 30, 15, 250).getTime();

const match = (fields = {}) => ({
  ...newMatch({ id: 'm', at: 0, startedAt: 0, rules: matchRulesOf(DEFAULT_SETTINGS) }),
  ...fields,
});

function practice(fields = {}, label = 'Six on five') {
  const items = [
    { type: 'interval', label, kind: 'shotDrill', durationMs: 20_000, repeats: 2 },
    { type: 'interval', label: '', kind: 'rest', durationMs: 15_000, repeats: 1 },
  ];
  const routine = { name: 'Extra player', items };
  return {
    ...newPractice({ id: 'p', at: 0, routineId: null, routine }),
    phase: 'running',
    ...fields,
  };
}

const frameOf = (content, scene = {}, at = 0) =>
  framesAt({ ...EMPTY_SCENE, ...scene }, at, EVENING + at)({ content, brightness: 7 });

test('with no match, or one that is only set up, the boards are ready for the next', () => {
  const settings = { ...DEFAULT_SETTINGS, periodLengthMs: 420_000, shotClockMs: 28_000 };
  const ready = { gameMs: 420_000, shotMs: 28_000, home: 0, away: 0, period: 1, running: false };
  expect(frameOf('gameTime', { settings })).toMatchObject(ready);
  expect(frameOf('shotClock', { settings, match: match() })).toMatchObject(ready);
});

test('a practice display with no practice shows the phone’s time of day', () => {
  expect(frameOf('practice')).toMatchObject({ show: 'currentTime', currentTimeMs: 66_615_250 });
});

test('the shot clock is blank when the period will end first', () => {
  expect(frameOf('shotClock', { match: match({ gameMs: 12_000 }) }).shotMs).toBeNull();
});

test('a frame is right past a boundary that the store has not caught up with', () => {
  expect(frameOf('shotClock', { match: match({ running: true }) }, 31_000)).toMatchObject({
    shotMs: 0,
    gameMs: 450_000,
    running: false,
  });
});

test('a shot-clock drill goes to shot-clock displays, which are blank between drills', () => {
  const scene = { practice: practice(), match: match({ period: 2 }) };
  expect(frameOf('shotClock', scene, 23_000)).toMatchObject({ shotMs: 17_000, running: true });
  expect(frameOf('gameTime', scene, 23_000)).toMatchObject({ gameMs: 480_000, running: false });
  expect(frameOf('shotClock', scene, 41_000).shotMs).toBeNull();
  expect(frameOf('shotClock', { practice: practice({ leadInMs: 5000 }) }).shotMs).toBeNull();
  expect(frameOf('shotClock', { ...scene, screen: 'stopwatch' }, 1000).shotMs).toBe(19_000);
  expect(frameOf('shotClock', { ...scene, screen: 'match' }, 1000).shotMs).toBe(30_000);
});

const stopwatch = { at: 0, running: true, elapsedMs: 4000 };

test.each([
  ['currentTime', 'nothing is on', {}],
  ['score', 'the match is in score mode', { screen: 'match', match: match({ mode: 'score' }) }],
  [
    'stopwatch',
    'it is open over a practice',
    { screen: 'stopwatch', stopwatch, practice: practice() },
  ],
  ['practice', 'it runs off screen', { practice: practice(), match: match({ period: 2, at: 9 }) }],
  [
    'gameTime',
    'the match stopped last',
    { practice: practice({ phase: 'paused' }), match: match({ period: 2, at: 9 }) },
  ],
  ['currentTime', 'the match is over and closed', { match: match({ period: 4, finished: true }) }],
])('mirror shows %s when %s', (show, _, scene) => {
  expect(frameOf('mirror', scene, 10)).toMatchObject({ content: 'mirror', show });
});

test.each([
  [{ type: 'score', team: 'home', by: 1 }, ['score']],
  [{ type: 'resetShot' }, ['shotClock']],
  [{ type: 'stop' }, ['shotClock', 'gameTime', 'mirror']],
  [{ type: 'mode', mode: 'score' }, ['mirror']],
  [{ type: 'start' }, []],
])('%j in a running match changes %j', (command, expected) => {
  const before = {
    screen: 'match',
    match: match({ running: true }),
    practice: practice(),
    stopwatch,
  };
  const after = {
    ...before,
    match: matchMachine.apply(matchMachine.advance(before.match, 200), command),
  };
  const changed = CONTENTS.filter(
    content => shownPart(frameOf(content, before)) !== shownPart(frameOf(content, after, 200)),
  );
  expect(changed).toEqual(expected);
});

test.each(['"}\n{"type":"flash"}', '🤽'.repeat(5000), '\u0001'.repeat(5000)])(
  'label %# stays text, on one line that the receiver takes',
  label => {
    const frame = frameOf('practice', { practice: practice({}, label) });
    const lines = toLine(frame).trimEnd().split('\n');
    expect(lines.map(readFrame)).toEqual([{ frame }]);
  },
);
