import { screen, userEvent } from '@testing-library/react-native';

// Each helper waits for its element. `name` and `label` are a string or a regular expression.

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Presses the element with `role`, such as `tab`, `radio`, `checkbox`, `switch` or `link`. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Opens the header's menu and presses its item `name`. */
export async function chooseMenuItem(name) {
  await pressButton('More actions');
  await pressButton(name);
}

/** Focuses the input, replaces its text and leaves it. */
export async function fillInput(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
