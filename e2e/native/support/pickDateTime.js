import { press, typeText } from './actions';

/** Sets the DateTimeField labeled `label` to 'YYYY-MM-DD' or 'YYYY-MM-DDTHH:mm', as its mode takes. */
export async function pickDateTime(label, wallClock) {
  await press(`${label}: date`);
  await typeText(label, wallClock);
}
