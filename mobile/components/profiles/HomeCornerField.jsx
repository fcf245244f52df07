import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { CornerPicker } from '../map';
import { Button, Column, Row, Text } from '../ui';
import PostalCodeField from './PostalCodeField';

/** Edits a form's `home`. Without a map, the postal code field is always shown. */
export default function HomeCornerField({ control, hint }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isMapAvailable } = useDeviceServices();
  const [showsPostalCode, setShowsPostalCode] = useState(!isMapAvailable);
  const { field, fieldState } = useController({ control, name: 'home' });
  const { value, onChange } = field;
  const error = fieldState.error?.label ?? fieldState.error;

  function handleLocate(coordinates) {
    Keyboard.dismiss();
    onChange({ ...coordinates, label: '' });
  }

  return (
    <>
      {showsPostalCode && <PostalCodeField onLocate={handleLocate} />}
      <Column gap="sm">
        <Row isSpread wraps>
          <Text variant="rowTitle">{t('profiles.form.corner')}</Text>
          {!showsPostalCode && (
            <Button
              variant="text"
              isCompact
              label={t('profiles.postalCode.show')}
              onPress={() => setShowsPostalCode(true)}
              style={styles.postalCodeButton}
            />
          )}
        </Row>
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

const createStyles = ({ spacing }) => ({
  postalCodeButton: { maxWidth: '100%', marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
