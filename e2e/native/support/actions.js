import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { listControlViolations } from './controlAudit';

/**
 * Waits for an enabled control named `name` and presses it; the last one, if several match.
 * It fails if the control's target is under 44 pt.
 */
export async function press(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  expect(listControlViolations(control)).toEqual([]);
  await userEvent.press(control);
}

/** Presses the button named `name` twice, without waiting for a response in between. */
export async function pressTwice(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await fireEvent.press(button);
  await fireEvent.press(button);
}

/** Waits for the field labeled `label` and replaces its text. */
export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function addLibraryPhoto() {
  await press('Add a photo');
  await press('Choose from library');
}

/** Goes from Welcome through the email screen. */
export async function requestSignInCode(email) {
  await press('Sign in');
  await typeText('Email', email);
  await press('Send my code');
}

/** Goes from Welcome through the email and code screens. */
export async function signInWithCode(server, email) {
  await requestSignInCode(email);
  await screen.findByText('Check your email');
  await typeText('6-digit code', server.getSignInCode(email));
}

/** Sets the DateTimeField labeled `label` to 'YYYY-MM-DD' or 'YYYY-MM-DDTHH:mm', as its mode takes. */
export async function pickDateTime(label, wallClock) {
  await press(`${label}: date`);
  await typeText(label, wallClock);
}
