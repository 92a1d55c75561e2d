import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './startRuntime';

/** Presses the control named `name`, and lets the work that it starts settle. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}
