import fc from 'fast-check';
import { parseRoutine } from '../routine/text/parse';
import { formatCountdown } from '../time/format';
import { cueAfter, record, stateAt, withoutLast } from '../timer/journal';
import { practiceMachine as machine, resumePractice } from './machine';
import { currentStep, newPractice, stepsOf, timeLeftMs } from './practice';
import { summarise } from './summary';

const START = { type: 'start', wallMs: 0, leadIn: 'off' };
const asCommand = command =>
  command === 'start' ? START : typeof command === 'string' ? { type: command } : command;

function run(text, ...commands) {
  const base = newPractice({ id: 'p', at: 0, routineId: 'r', routine: parseRoutine(text).routine });
  const journal = commands.reduce(
    (so, [at, command]) => record(machine, so, { at, command: asCommand(command) }),
    { base, entries: [] },
  );
  const cues = [];
  for (let due; (due = cueAfter(machine, journal, cues.at(-1)?.at ?? 0));) cues.push(due);
  return {
    journal,
    at: ms => stateAt(machine, journal, ms),
    cues: cues.map(({ at, cue }) => `${at / 1000} ${cue}`),
  };
}

test('dozens of five-minute rounds end exactly at the total', () => {
  const practice = run('48 x 5:00 swim', [7, 'start']);
  expect(practice.at(14_400_006)).toMatchObject({ phase: 'running', index: 47, remainingMs: 1 });
  expect(practice.at(14_400_007).phase).toBe('finished');
});

test('cues come at 10 s, 5 s and zero, and say what begins', () => {
  expect(run('0:30 swim, 0:10 rest, 0:05 shot clock, 0:11 go', [0, 'start']).cues).toEqual([
    ...['20 warning', '25 lastWarning', '30 rest'],
    ...['35 lastWarning', '40 work'],
    '45 horn',
    ...['46 warning', '51 lastWarning', '56 finish'],
  ]);
});

test('skip before start leaves the next interval waiting', () => {
  expect(run('0:30 a, 0:20 b', [0, 'skip']).at(9000)).toMatchObject({
    phase: 'idle',
    index: 1,
    remainingMs: 20_000,
  });
});

test('a pause stamped before the end of an interval keeps that interval', () => {
  const practice = run('0:30 a, 0:20 b', [0, 'start'], [29_700, 'pause']);
  expect(practice.at(30_400)).toMatchObject({ phase: 'paused', index: 0, remainingMs: 300 });
  expect(practice.cues).toEqual(['20 warning', '25 lastWarning']);
});

test('an undone pause costs no time', () => {
  const { journal } = run('0:30 a, 0:20 b', [0, 'start'], [10_400, 'pause']);
  expect(stateAt(machine, withoutLast(journal), 33_250)).toMatchObject({
    index: 1,
    remainingMs: 16_750,
    pausedMs: 0,
  });
});

test.each([
  [32_000, 'a', 30_000],
  [40_000, 'b', 20_000],
])('Back at %d ms restarts %s', (at, label, remainingMs) => {
  const practice = run('0:30 a, 0:20 b', [0, 'start'], [at, 'back']).at(at);
  expect([currentStep(practice).label, practice.remainingMs]).toEqual([label, remainingMs]);
});

test('a shot reset restarts a shot-clock drill and nothing else', () => {
  const left = text => run(text, [0, 'start'], [9000, 'resetShot']).at(9000).remainingMs;
  expect([left('0:28 shot clock'), left('0:28 swim')]).toEqual([28_000, 19_000]);
});

test.each([
  ['countdown', 20_000, 10_000],
  ['onTheTop', 20_500, 39_500],
  ['onTheTop', 58_000, 62_000],
])('the lead-in %s at %d ms past the minute lasts %d ms', (leadIn, wallMs, lengthMs) => {
  const practice = run('0:30 a', [0, { type: 'start', leadIn, wallMs }]);
  expect(practice.cues).toContain(`${lengthMs / 1000} work`);
  expect(practice.at(lengthMs + 1).remainingMs).toBe(29_999);
});

test('the summary sets planned against actual, with pauses and skips', () => {
  const commands = [
    [0, 'start'],
    [10_000, 'pause'],
    [14_000, 'start'],
    [24_000, 'skip'],
    [50_000, 'end'],
  ];
  expect(summarise(run('2 x (0:30 legs, 0:15 rest)', ...commands).at(99_000))).toEqual({
    plannedMs: 90_000,
    actualMs: 50_000,
    plannedByKind: { work: 60_000, rest: 30_000, shotDrill: 0 },
    actualByKind: { work: 31_000, rest: 15_000, shotDrill: 0 },
    pausedMs: 4000,
    skipped: [{ label: 'legs', count: 1, ms: 10_000 }],
    unfinishedMs: 34_000,
  });
});

test('a resumed practice has run on, unless that would finish it', () => {
  const saved = run('0:30 a, 0:20 b', [0, 'start']).at(5000);
  expect(resumePractice(saved, 32_000, 0)).toMatchObject({ phase: 'running', remainingMs: 13_000 });
  expect(resumePractice(saved, 60_000, 0)).toMatchObject({ phase: 'paused', remainingMs: 25_000 });
});

/** The same rules, one millisecond at a time. */
function tickingTimer(lengths) {
  const timer = { phase: 'idle', index: 0, remainingMs: lengths[0] };
  let intoStepMs = 0;
  const enter = index => {
    Object.assign(timer, { index, remainingMs: lengths[index] });
    intoStepMs = 0;
  };
  const next = () => {
    if (timer.index < lengths.length - 1) enter(timer.index + 1);
    else if (timer.phase !== 'idle') Object.assign(timer, { phase: 'finished', remainingMs: 0 });
  };
  const commands = {
    start: () => (timer.phase = 'running'),
    pause: () => timer.phase === 'running' && (timer.phase = 'paused'),
    skip: next,
    back: () => enter(intoStepMs <= 3000 ? Math.max(0, timer.index - 1) : timer.index),
    adjust: ({ byMs }) => (timer.remainingMs + byMs > 0 ? (timer.remainingMs += byMs) : next()),
    reset: () => [enter(0), (timer.phase = 'idle')],
  };
  return (waitMs, command) => {
    for (let ms = 0; ms < waitMs && timer.phase === 'running'; ms++) {
      intoStepMs++;
      if (--timer.remainingMs === 0) next();
    }
    if (timer.phase !== 'finished') commands[command.type](command);
    return timer;
  };
}

const anyCommand = fc
  .constantFrom('start', 'start', 'pause', 'skip', 'back', 'reset', 15_000, -15_000)
  .map(pick => asCommand(typeof pick === 'number' ? { type: 'adjust', byMs: pick } : pick));
const anyStall = fc.oneof(fc.constantFrom(0, 1, 5000, 15_000), fc.nat(3000), fc.nat(40_000));
const NESTED =
  '9 x (2 x 0:20 swim, 0:05 rest, 0:28 shot clock), plus 5s each round, 15s between rounds';

test('any mix of commands, stalls and pauses is exact to the millisecond and never negative', () => {
  const moves = fc.array(fc.tuple(anyStall, anyCommand), { maxLength: 90, size: 'max' });
  fc.assert(
    fc.property(moves, script => {
      let { journal } = run(NESTED);
      const reference = tickingTimer(stepsOf(journal.base).map(step => step.durationMs));
      let at = 0;
      for (const [stallMs, command] of script) {
        at += stallMs;
        journal = record(machine, journal, { at, command });
        const { phase, index, remainingMs } = stateAt(machine, journal, at);
        expect({ phase, index, remainingMs }).toEqual(reference(stallMs, command));
        expect(remainingMs).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 2, numRuns: 120 },
  );
});

test('commands that arrive together or out of order leave a well-formed time', () => {
  const stamp = fc.oneof(fc.constantFrom(0, 20_000), fc.nat(200_000));
  fc.assert(
    fc.property(fc.array(fc.tuple(stamp, anyCommand)), fc.nat(300_000), (commands, at) => {
      const practice = run(NESTED, ...commands).at(at);
      expect(practice.remainingMs).toBeGreaterThan(0);
      expect(practice.remainingMs).toBeLessThanOrEqual(timeLeftMs(practice));
      expect(formatCountdown(practice.remainingMs)).toMatch(/^\d+:[0-5]\d$/);
    }),
    { seed: 3 },
  );
});
