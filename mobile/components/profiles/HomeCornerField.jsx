import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import CornerPicker from '../map/CornerPicker';
import { Column, FieldLabel } from '../ui';
import PostalCodeField from './PostalCodeField';

/** Edits a form's `home`. Without a map, the postal code field is always shown. */
export default function HomeCornerField({ control, hint }) {
  const { t } = useTranslation();
  const { isMapAvailable } = useDeviceServices();
  const [showsPostalCode, setShowsPostalCode] = useState(!isMapAvailable);
  const { field, fieldState } = useController({ control, name: 'home' });
  const { value, onChange } = field;
  const error = fieldState.error?.label ?? fieldState.error;
  const postalCodeAction = {
    label: t('profiles.postalCode.show'),
    onPress: () => setShowsPostalCode(true),
  };

  function handleLocate(coordinates) {
    Keyboard.dismiss();
    onChange({ ...coordinates, label: '' });
  }

  return (
    <>
      {showsPostalCode && <PostalCodeField onLocate={handleLocate} />}
      <Column gap="sm">
        <FieldLabel
          label={t('profiles.form.corner')}
          action={!showsPostalCode && postalCodeAction}
        />
        <CornerPicker
          pinIcon="home"
          hint={hint}
          value={value}
          onChange={onChange}
          error={error?.message}
        />
      </Column>
    </>
  );
}
