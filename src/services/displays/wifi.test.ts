import { Platform } from 'react-native';
import { setNetwork } from '../../../test/fakes/netinfo';
import { watchWifi } from './wifi';

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
  setNetwork('wifi');
});

test.each(['ios', 'android'])('%s: WiFi is followed, with no request to the internet', async os => {
  Platform.OS = os;
  const reports = [];
  const stop = watchWifi(onWifi => reports.push(onWifi));
  for (const network of ['wifi', 'cellular', 'wifiWithoutInternet', 'cellular', 'none', 'wifi']) {
    setNetwork(network);
    await wait(3000);
  }
  await wait(120_000);
  stop();
  expect(reports).toEqual([true, false, true, false, true]);
  expect(fetch).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
