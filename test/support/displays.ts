import { fireEvent, within } from '@testing-library/react-native';
import { button, screen } from './app';

export const tileOf = name => within(screen.getByLabelText(name));

/** From the Displays screen. Let the save finish afterwards. */
export function submitDisplay(address, name = '') {
  fireEvent.press(button('Add by address'));
  fireEvent.changeText(screen.getByLabelText('Address'), address);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(button('Save'));
}

export const assign = (name, content) =>
  fireEvent.press(tileOf(name).getByRole('radio', { name: content }));
