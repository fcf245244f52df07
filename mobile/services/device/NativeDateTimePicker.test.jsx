import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';
import NativeDateTimePicker from './NativeDateTimePicker';

// Only Android's native dialogs are replaced, so the package's own JavaScript runs.
jest.mock('@react-native-community/datetimepicker', () => {
  const { NativeModules } = require('react-native');
  for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
  }
  return jest.requireActual('@react-native-community/datetimepicker');
});

// This time does not exist on a phone in the United States.
const VALUE = '2027-03-14T02:30';
const VALUE_TIMESTAMP = Date.parse(`${VALUE}Z`);

function createProps(overrides) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  return { label: 'Starts', mode: 'date', value: VALUE, ...callbacks, ...overrides };
}

async function renderPicker(overrides) {
  const props = createProps(overrides);
  await render(<NativeDateTimePicker {...props} />);
  return props;
}

if (Platform.OS === 'ios') {
  describe('NativeDateTimePicker on iOS', () => {
    it.each([
      ['date', 'inline'],
      ['time', 'spinner'],
    ])('shows the %s in UTC with display %s', async (mode, displayIOS) => {
      await renderPicker({ mode });

      expect(screen.getByLabelText('Starts').props).toMatchObject({
        mode,
        displayIOS,
        date: VALUE_TIMESTAMP,
        timeZoneName: 'UTC',
      });
    });

    it('reports a change as wall-clock text', async () => {
      const { onChange } = await renderPicker({ value: '2027-01-01T12:00' });

      await fireEvent(screen.getByLabelText('Starts'), 'change', {
        nativeEvent: { timestamp: VALUE_TIMESTAMP },
      });

      expect(onChange).toHaveBeenCalledWith(VALUE);
    });
  });
} else {
  describe('NativeDateTimePicker on Android', () => {
    const dialogs = {
      date: TurboModuleRegistry.get('RNCDatePicker'),
      time: TurboModuleRegistry.get('RNCTimePicker'),
    };

    beforeEach(() => {
      jest.clearAllMocks();
      Object.values(dialogs).forEach(({ open }) => open.mockReturnValue(new Promise(() => {})));
    });

    it.each(['date', 'time'])('opens the %s dialog in UTC', async (mode) => {
      await renderPicker({ mode });

      expect(dialogs[mode].open).toHaveBeenCalledWith(
        expect.objectContaining({ value: VALUE_TIMESTAMP, timeZoneName: 'UTC' }),
      );
    });

    it('reports a choice as wall-clock text', async () => {
      dialogs.date.open.mockResolvedValue({ action: 'dateSetAction', timestamp: VALUE_TIMESTAMP });

      const { onChange } = await renderPicker({ value: '2027-01-01T12:00' });

      await waitFor(() => expect(onChange).toHaveBeenCalledWith(VALUE));
    });

    it.each(['dateSetAction', 'dismissedAction'])('calls onClose after %s', async (action) => {
      dialogs.date.open.mockResolvedValue({ action, timestamp: VALUE_TIMESTAMP });

      const { onClose } = await renderPicker();

      await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
    });

    it('does not reopen the dialog when its callbacks change', async () => {
      await renderPicker();

      await screen.rerender(<NativeDateTimePicker {...createProps()} />);

      expect(dialogs.date.open).toHaveBeenCalledTimes(1);
    });

    it('dismisses the dialog when it unmounts', async () => {
      await renderPicker();

      await screen.unmount();

      expect(dialogs.date.dismiss).toHaveBeenCalledTimes(1);
    });
  });
}
