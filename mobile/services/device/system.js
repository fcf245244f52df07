import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Appearance, Share } from 'react-native';

/** Calls into the operating system: sharing, the clipboard, URLs, settings and appearance. */
export const system = {
  // Android ignores the `url` option, so the link is part of the message on both platforms.
  shareLink: ({ message, url }) => Share.share({ message: `${message}\n${url}` }),
  async shareFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  readClipboard: () => getStringAsync(),
  writeClipboard: (text) => setStringAsync(text),
  openUrl: (url) => openURL(url),
  openSettings: () => openSettings(),

  /** Applies 'light', 'dark' or 'system' to the parts that the system draws, such as pickers. */
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
};
