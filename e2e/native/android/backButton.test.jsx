import { screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { launchModerationQueue } from '../support/screenLaunchers';
import { setUpTestApp } from '../support/testApp';

const testApp = setUpTestApp();
const { phone } = testApp;

async function openDialogOverSheet() {
  await launchModerationQueue(testApp);
  await press(/Spam or a scam/);
  await press('Decide');
  await press('Remove content');
  await screen.findByRole('button', { name: 'Remove' });
}

describe("Android's back button", () => {
  it('closes a dialog before the sheet under it', async () => {
    await openDialogOverSheet();

    await phone.pressAndroidBack();

    expect(screen.queryByRole('button', { name: 'Remove' })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove content' })).toBeOnTheScreen();
  });

  it('closes a sheet before the screen under it', async () => {
    await phone.launchAsNewMember('settings');
    await press('Theme');
    await screen.findByRole('radio', { name: 'Dark' });

    await phone.pressAndroidBack();

    expect(screen.queryByRole('radio', { name: 'Dark' })).not.toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('leaves the screen when no sheet is open', async () => {
    await phone.launchAsNewMember('saved');
    await screen.findByRole('heading', { name: 'Saved' });

    await phone.pressAndroidBack();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
