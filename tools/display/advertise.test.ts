import { advertise } from './advertise';

// The socket under bonjour-service is replaced, so nothing is sent.
const mockPackets = [];
jest.mock(
  'multicast-dns',
  () => () =>
    Object.assign(new (require('node:events').EventEmitter)(), {
      query: (name, type, done) => done(),
      respond: (records, done) => done(void mockPackets.push(records)),
    }),
);

test('the announcement is of the type that the app looks for, and is withdrawn on exit', () => {
  jest.useFakeTimers();
  const withdraw = advertise({ host: '127.0.0.1', port: 8081 });
  jest.advanceTimersByTime(1000);
  expect(mockPackets[0].slice(0, 2)).toMatchObject([
    { type: 'PTR', name: '_polotimer._tcp.local', data: expect.stringContaining(' 1-8081.') },
    { type: 'SRV', data: { port: 8081, target: 'polotimer-1-8081.local' } },
  ]);
  const done = jest.fn();
  withdraw(done);
  expect(mockPackets.at(-1)[0]).toMatchObject({ type: 'PTR', ttl: 0 });
  expect(done).toHaveBeenCalled();
});
