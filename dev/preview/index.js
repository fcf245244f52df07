// First, because it must patch style sheets before any module creates one.
import { setFontScale } from './fontScale';
import App from '@stoopside/mobile/app/App';
import { i18n } from '@stoopside/mobile/localization/i18n';
import { registerRootComponent } from 'expo';
import { settings } from './settings';
import { createBrowserServices } from './standIns/createBrowserServices';
import { applyTestLogin } from './testLogin';

setFontScale(Number(settings.fontScale));
// The screenshot script switches these on a page that is already open.
window.previewControls = { setFontScale, setLanguage: (locale) => i18n.changeLanguage(locale) };

const deviceServices = createBrowserServices();
applyTestLogin().finally(() =>
  registerRootComponent(() => <App deviceServices={deviceServices} />),
);
