import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './app/App';
import { createDeviceServices } from './services/device/createDeviceServices';

preventAutoHideAsync();
const deviceServices = createDeviceServices();

registerRootComponent(() => <App deviceServices={deviceServices} />);
