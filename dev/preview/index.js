// First, because it must patch style sheets before any module creates one.
import './fontScale';
import App from '@stoopside/mobile/app/App';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from './standIns/createBrowserServices';
import { applyTestLogin } from './testLogin';

const deviceServices = createBrowserServices();
applyTestLogin().finally(() =>
  registerRootComponent(() => <App deviceServices={deviceServices} />),
);
