import { isLendable } from '@stoopside/domain/listingRules';
import { LISTING_CATEGORIES } from '@stoopside/domain/schemas/listings';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../ui';
import KindPicker from './KindPicker';

export default function ListingTypeFields({ form }) {
  const { t } = useTranslation();
  const [kind, category] = useWatch({ control: form.control, name: ['kind', 'category'] });

  function handleChange(fieldName, value) {
    form.setValue(fieldName, value);
    if (!isLendable(form.getValues())) {
      form.setValue('isLoan', false);
    }
  }

  return (
    <>
      <KindPicker value={kind} onChange={(value) => handleChange('kind', value)} />
      <ChoiceChips
        label={t('listings.compose.category')}
        options={LISTING_CATEGORIES.map((value) => ({
          value,
          label: t(`common.categories.${value}`),
        }))}
        value={category}
        onChange={(value) => handleChange('category', value)}
      />
    </>
  );
}
