import { postalCodeLookupSchema } from '@stoopside/domain/schemas/profiles';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLazyLocatePostalCodeQuery } from '../../services/api/profiles';
import { useSchemaForm } from '../forms/useSchemaForm';

/** A form with the field `postalCode`. A known code passes its center `{ lat, lng }` to `onLocate`. */
export function usePostalCodeLookup(onLocate) {
  const { t } = useTranslation();
  const form = useSchemaForm(postalCodeLookupSchema, { postalCode: '' });
  const [locatePostalCode, { currentData, isFetching }] = useLazyLocatePostalCodeQuery();

  const submitLookup = form.handleSubmit(async ({ postalCode }) => {
    const { data, error } = await locatePostalCode(postalCode);
    if (error) {
      const message = error.status === 404 ? t('profiles.postalCode.unknown') : error.message;
      form.setError('postalCode', { message });
    } else {
      onLocate({ lat: data.lat, lng: data.lng });
    }
  });

  // A complete code is looked up at once. The button remains for a retry.
  const typedValues = useWatch({ control: form.control });
  const completePostalCode = postalCodeLookupSchema.safeParse(typedValues).data?.postalCode;
  const handleComplete = useEffectEvent(() => submitLookup());
  useEffect(() => {
    if (completePostalCode) {
      handleComplete();
    }
  }, [completePostalCode]);

  return {
    control: form.control,
    foundPostalCode: currentData?.postalCode,
    isFetching,
    submitLookup,
  };
}
