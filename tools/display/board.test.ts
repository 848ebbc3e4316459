import { toLine } from '../../src/domain/display/wire';
import { stateFrame } from '../../test/support/frames';
import { createBoard } from './board';

let shown, referee, coach;

const send = (sender, home, running = false) => sender.take(toLine(stateFrame({ home, running })));

beforeEach(() => {
  jest.useFakeTimers();
  shown = [];
  const join = createBoard(frame => shown.push(frame.home));
  [referee, coach] = [join(() => {}), join(() => {})];
});

afterEach(() => jest.useRealTimers());

test('a second phone takes the board only with a running clock against a stopped one', () => {
  send(coach, 1);
  send(referee, 2);
  send(referee, 3, true);
  send(coach, 4, true);
  send(referee, 5);
  send(coach, 6);
  expect(shown).toEqual([1, 3, 5]);
});

test.each([
  ['leaves', () => referee.leave()],
  ['falls silent', () => jest.advanceTimersByTime(2000)],
])('the board is free once its phone %s', (_, go) => {
  send(referee, 1, true);
  go();
  send(coach, 2);
  expect(shown).toEqual([1, 2]);
});
