import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatWallClock, parseWallClock } from '@stoopside/domain/wallClock';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// The pickers work in UTC, so the phone's zone and its daylight saving time never shift a value.
const PICKER_TIME_ZONE = 'UTC';

function InlinePicker({ label, mode, value, locale, isDark, accentColor, onChange }) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parseWallClock(value)}
      timeZoneName={PICKER_TIME_ZONE}
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(formatWallClock(date))}
      style={{ alignSelf: 'center' }}
    />
  );
}

// The library's Android component reopens its dialog whenever a callback prop changes.
function DialogPicker({ mode, value, onChange, onClose }) {
  const handleValueChange = useEffectEvent((date) => {
    onClose();
    onChange(formatWallClock(date));
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseWallClock(value),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/**
 * Edits the date or the time (`mode`) of `value`, which is 'YYYY-MM-DDTHH:mm', while it is mounted.
 * iOS shows it inline. Android shows a dialog, and calls `onClose` when that closes.
 */
export default function NativeDateTimePicker(props) {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}
