import { settings } from '../settings';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import BrowserMap from './BrowserMap';
import BrowserPager from './BrowserPager';
import { location } from './location';
import { notifications } from './notifications';
import { photoFiles, photoPicker } from './photos';
import { tokenStore } from './tokenStore';

export function createBrowserServices() {
  return {
    apiUrl: settings.api,
    MapView: BrowserMap,
    isMapAvailable: settings.map !== 'off',
    Pager: BrowserPager,
    DateTimePicker: BrowserDateTimePicker,
    calendar: {
      addEvent: async ({ title }) => window.alert(`A phone adds "${title}" to its calendar.`),
    },
    location,
    notifications,
    photoFiles,
    photoPicker,
    // Per browser tab, like the token, so that two tabs can be two members.
    storage: sessionStorage,
    system: {
      shareLink: async ({ message, url }) => window.prompt(message, url),
      shareFile: async ({ fileName }) => window.alert(`A phone offers to save ${fileName}.`),
      readClipboard: () => navigator.clipboard.readText(),
      writeClipboard: (text) => navigator.clipboard.writeText(text),
      openUrl: async (url) => window.alert(`A phone opens ${url}`),
      openSettings: async () => window.alert('A phone opens its system settings.'),
      setColorScheme(theme) {
        document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      },
    },
    tokenStore,
  };
}
