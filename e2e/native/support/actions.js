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
