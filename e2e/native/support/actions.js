import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for an enabled control named `name` and presses it; the last one, if several match. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(controls.at(-1));
}

/** Waits for the field labeled `label` and replaces its text. */
export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Goes from Welcome through the email and code screens. */
export async function signInWithCode(server, email) {
  await press('Sign in');
  await typeText('Email', email);
  await press('Send my code');
  await screen.findByText('Check your email');
  await typeText('6-digit code', server.getSignInCode(email));
}
