// Every way out that JavaScript has is replaced by one that only notes where it was aimed.
import NetInfo from '@react-native-community/netinfo';
import { NativeModules, Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { setNetwork } from './fakes/netinfo';
import { kill, launch, tap, wait } from './support/app';
import { submitDisplay } from './support/displays';
import { openRoutine } from './support/routines';

const DISPLAY = '127.0.0.1:8080';
let aimedAt;

beforeEach(() => {
  aimedAt = new Set();
  const note = target => void aimedAt.add(String(target.url ?? target));
  global.fetch = target => new Promise(() => note(target));
  global.WebSocket = jest.fn(note);
  global.XMLHttpRequest = jest.fn(() => ({ open: (_, target) => note(target), send() {} }));
  Object.assign(NativeModules.TcpSockets, {
    connect: (_, host, port) => note(`tcp://${host}:${port}`),
    destroy() {},
  });
  setNetwork('wifi');
});

async function roam() {
  for (const network of ['cellular', 'none', 'wifiWithoutInternet', 'wifi']) {
    setNetwork(network);
    await wait(65_000);
  }
}

test.each(['ios', 'android'])(
  '%s: an evening of use reaches the saved display and nothing else',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    await launch();
    await tap('Times', 'Athletes', 'Go back', 'Stopwatch', 'Go back', 'Go back');
    await tap('Settings', /^Gesture Setup/, 'Go back', /^Remote Setup/, 'Go back', 'Go back');
    await tap('Displays');
    await roam();
    expect([...aimedAt]).toEqual([]);

    submitDisplay(DISPLAY);
    await roam();
    await tap('Go back', 'Match', 'Home +1', 'Go back', 'Leave and keep it');
    await openRoutine('0:05 sprint');
    await tap('Start');
    await wait(6000);
    expect([...aimedAt]).toEqual([`tcp://${DISPLAY}`]);

    await kill();
    await launch();
    await tap('Displays', 'Forget Display 1', 'Forget display');
    aimedAt.clear();
    await roam();
    expect([...aimedAt]).toEqual([]);
  },
  120_000,
);

// Last, because it undoes the app's configuration of netinfo.
test('the watch would see a stray socket, and netinfo’s probe', async () => {
  new TcpSocket.Socket().connect({ host: '127.0.0.1', port: 8081 });
  NetInfo.configure({ reachabilityUrl: 'http://127.0.0.1/probe', useNativeReachability: false });
  await NetInfo.refresh();
  expect([...aimedAt]).toEqual(['tcp://127.0.0.1:8081', 'http://127.0.0.1/probe']);
});
