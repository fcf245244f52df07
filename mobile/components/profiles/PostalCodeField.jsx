import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { usePostalCodeLookup } from '../../hooks/profiles/usePostalCodeLookup';
import { useStyles } from '../../hooks/useStyles';
import { FormTextField } from '../forms';
import { IconButton } from '../ui';

export default function PostalCodeField({ onLocate }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isMapAvailable } = useDeviceServices();
  const {
    control,
    foundPostalCode: postalCode,
    isFetching,
    submitLookup,
  } = usePostalCodeLookup(onLocate);
  const foundHint = isMapAvailable
    ? t('profiles.postalCode.confirmPin', { postalCode })
    : t('profiles.postalCode.usingCenter', { postalCode });

  return (
    <FormTextField
      control={control}
      name="postalCode"
      label={t('profiles.postalCode.label')}
      hint={postalCode ? foundHint : null}
      trailing={
        <IconButton
          icon="magnify"
          color="primary"
          label={t('profiles.postalCode.search')}
          isDisabled={isFetching}
          onPress={submitLookup}
          style={styles.search}
        />
      }
      keyboardType="number-pad"
      autoComplete="postal-code"
      autoCapitalize="none"
      autoFocus={isMapAvailable}
      returnKeyType="search"
      onSubmitEditing={submitLookup}
    />
  );
}

const createStyles = ({ spacing }) => ({ search: { marginRight: -spacing.sm } });
