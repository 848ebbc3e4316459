import { act, fireEvent, within } from '@testing-library/react-native';
import { resetBluetooth } from '../fakes/react-native-ble-plx';
import { resetPermissions } from '../fakes/react-native-permissions';
import { kill, launch, screen, tap, wait } from './app';

/** Does something to a button or the radio, then lets time pass. */
export async function happen(event, thenMs = 0) {
  await act(async () => void event());
  await wait(thenMs);
}

/** Launches the app and pairs the button, ending on Remote Setup. */
export async function pair(gadget) {
  const store = await launch();
  await tap('Remote: None');
  await happen(() => (gadget.send ? gadget.send(1) : gadget.advertise()));
  await tap(/^Pair /);
  return store;
}

export async function map(press, action) {
  fireEvent.press(within(screen.getByLabelText(press)).getByRole('radio', { name: action }));
  await wait();
}

/** For `afterEach` inside a `describe`, where it runs while the clock is still the fake one. */
export async function windDownBluetooth() {
  await kill();
  await wait(10_000);
  resetBluetooth();
  resetPermissions();
}
