import { MAX_LOCATION_LABEL_LENGTH } from '@stoopside/domain/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common';
import { CornerPicker } from '../map';
import { Column } from '../ui';

/** Edits a form's `placeText`, `lat` and `lng`. */
export default function EventPlaceField({ control }) {
  const { t } = useTranslation();
  const { field: lat } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });

  function handleChange(corner) {
    lat.onChange(corner.lat);
    lng.onChange(corner.lng);
  }

  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="placeText"
        label={t('events.form.place')}
        placeholder={t('events.form.placePlaceholder')}
        characterLimit={MAX_LOCATION_LABEL_LENGTH}
        icon="map-marker-outline"
        keyboardType="default"
        autoComplete="off"
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <CornerPicker
        hasName={false}
        hint={t('events.form.placeHint')}
        pinIcon="calendar-heart"
        value={{ lat: lat.value, lng: lng.value, label: '' }}
        onChange={handleChange}
      />
    </Column>
  );
}
