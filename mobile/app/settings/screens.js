import SettingsScreen from './SettingsScreen';

export const SETTINGS_SCREENS = [{ name: 'Settings', component: SettingsScreen, path: 'settings' }];
