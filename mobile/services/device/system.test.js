import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Appearance, Share } from 'react-native';
import { system } from './system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('system', () => {
  it('puts a shared link in the message, where both platforms read it', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});

    await system.shareLink({ message: 'Oak chair', url: 'https://example.org/l/finds/1' });

    expect(share).toHaveBeenCalledWith({ message: 'Oak chair\nhttps://example.org/l/finds/1' });
  });

  it("removes the color scheme override for the theme 'system'", () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    system.setColorScheme('system');

    expect(setColorScheme).toHaveBeenCalledWith('auto');
  });

  it('shares a file that holds the text', async () => {
    await system.shareFile({ fileName: 'export.json', mimeType: 'application/json', text: '{}' });

    const [uri] = shareAsync.mock.lastCall;
    expect(await new File(uri).text()).toBe('{}');
  });
});
