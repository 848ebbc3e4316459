import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:net';
import { DeviceEventEmitter } from 'react-native';
import { setNetwork } from '../../../test/fakes/netinfo';
import { socketTransport } from './socketTransport';

let server, port, events, connection;

function connect() {
  events = new EventEmitter();
  connection = socketTransport.connect(
    { host: '127.0.0.1', port },
    {
      onOpen: () => events.emit('open'),
      onText: text => events.emit('text', text),
      onLost: () => events.emit('lost'),
    },
  );
}

async function connected() {
  connect();
  const [[display]] = await Promise.all([once(server, 'connection'), once(events, 'open')]);
  return display;
}

beforeEach(async () => {
  setNetwork('wifi');
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  ({ port } = server.address());
});

afterEach(async () => {
  connection.close();
  await new Promise(resolve => server.close(resolve));
  await Promise.resolve();
  expect(DeviceEventEmitter.listenerCount('data')).toBe(0);
});

test('lines go both ways as UTF-8', async () => {
  const display = await connected();
  display.pipe(display);
  const echo = once(events, 'text');
  await new Promise(resolve => connection.write('Żółć 🤽\n', resolve));
  expect(await echo).toEqual(['Żółć 🤽\n']);
});

test.each([
  ['a refusal', () => server.close()],
  ['WiFi that has just gone', () => setNetwork('none')],
])('%s is a loss', async (_, cause) => {
  cause();
  connect();
  await expect(once(events, 'lost')).resolves.toEqual([]);
});

test('a display that closes is lost at once', async () => {
  (await connected()).end();
  await expect(once(events, 'lost')).resolves.toEqual([]);
});

test('a display that resets is lost on the next write', async () => {
  await once((await connected()).resetAndDestroy(), 'close');
  connection.write('frame\n', () => {});
  await expect(once(events, 'lost')).resolves.toEqual([]);
});
