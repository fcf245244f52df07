import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getTimeZoneCity } from '../../utils/timeZones';
import { BottomSheet } from '../modals';
import { Column, FieldError, FieldLabel } from '../ui';
import FieldButton from './FieldButton';
import TimeZoneSearch from './TimeZoneSearch';

/** Edits a form's `timeZone`. */
export default function TimeZoneField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const { value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);
  const label = t('events.timeZone.label');

  function handleChange(timeZone) {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <Column gap="sm">
      <FieldLabel label={label} />
      <FieldButton
        label={label}
        icon="earth"
        text={t('events.detail.zone', { city: getTimeZoneCity(value) })}
        isOpen={isOpen}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={fieldState.error?.message} />
      <BottomSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <TimeZoneSearch value={value} onChange={handleChange} />
      </BottomSheet>
    </Column>
  );
}
