import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './renderApp';

/** Presses the list row named `label`, and then the confirming button with the same label. */
export async function confirmAction(label: string) {
  await pressButton(label);
  fireEvent.press(await screen.findByLabelText(label));
}
