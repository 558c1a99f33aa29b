import {fireEvent, screen, waitFor} from '@testing-library/react-native';

/** Presses the control with this accessible name, once it is enabled. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForRoute(navigation, name) {
  return waitFor(() => expect(navigation.getCurrentRoute().name).toBe(name));
}

/** Waits until some element contains `text`. */
export async function expectText(text) {
  expect(await screen.findAllByText(text, {exact: false})).not.toHaveLength(0);
}
