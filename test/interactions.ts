import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button called `name`, presses it and flushes the updates that follow. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // A handler that awaits a confirmation stays pending, so its promise is not returned to `act`.
  await act(async () => void fireEvent.press(button));
}
