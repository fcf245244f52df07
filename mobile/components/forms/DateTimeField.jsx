import { formatWallClock, getWallClockDate, parseWallClock } from '@stoopside/domain/wallClock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../hooks/useStyles';
import { useWallClockFormatters } from '../../hooks/useWallClockFormatters';
import { getTomorrowNoon } from '../../utils/timeZones';
import { Column, FieldError, FieldLabel, Row } from '../ui';
import FieldButton from './FieldButton';

/** `value` is empty, or wall-clock text: 'YYYY-MM-DD' in `mode` 'date', else 'YYYY-MM-DDTHH:mm'. */
export default function DateTimeField({ label, mode, value, onChange, error }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { DateTimePicker } = useDeviceServices();
  const { languageTag } = useFormatters();
  const { formatDay, formatTime } = useWallClockFormatters();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const now = useNow();
  const [pickerMode, setPickerMode] = useState(null);
  const pickerValue = value ? formatWallClock(parseWallClock(value)) : getTomorrowNoon(now);

  function handleChange(wallClock) {
    onChange(mode === 'date' ? getWallClockDate(wallClock) : wallClock);
  }

  function togglePicker(pressedMode) {
    Keyboard.dismiss();
    // An inline picker reports only changes, so the value that it opens on could not be chosen.
    if (!value) {
      handleChange(pickerValue);
    }
    setPickerMode(pickerMode === pressedMode ? null : pressedMode);
  }

  return (
    <Column gap="sm">
      <FieldLabel label={label} />
      <Row stacksOnLargeText>
        <FieldButton
          label={t('events.dateTime.dateOf', { label })}
          icon="calendar-blank-outline"
          text={value && formatDay(value)}
          placeholder={t('events.dateTime.chooseDate')}
          isOpen={pickerMode === 'date'}
          isInvalid={Boolean(error)}
          onPress={() => togglePicker('date')}
          style={!isLargeText && styles.date}
        />
        {mode === 'datetime' && (
          <FieldButton
            label={t('events.dateTime.timeOf', { label })}
            icon="clock-outline"
            text={value && formatTime(value)}
            placeholder={t('events.dateTime.chooseTime')}
            isOpen={pickerMode === 'time'}
            isInvalid={Boolean(error)}
            onPress={() => togglePicker('time')}
            style={!isLargeText && styles.time}
          />
        )}
      </Row>
      {pickerMode !== null && (
        <DateTimePicker
          key={pickerMode}
          label={label}
          mode={pickerMode}
          value={pickerValue}
          locale={languageTag}
          isDark={isDark}
          accentColor={colors.primary}
          onChange={handleChange}
          onClose={() => setPickerMode(null)}
        />
      )}
      <FieldError message={error} />
    </Column>
  );
}

const createStyles = () => ({ date: { flex: 4 }, time: { flex: 3 } });
