import { useTranslation } from 'react-i18next';
import { useListingComposer } from '../../hooks/listings/useListingComposer';
import { ComposerScreen, DescriptionField, PhotoField } from '../forms';
import ListingOrganizationFields from './ListingOrganizationFields';
import ListingTitleField from './ListingTitleField';
import ListingTypeFields from './ListingTypeFields';
import LoanField from './LoanField';

/** Edits `listing`, or without it composes a new one from the route's `params`. */
export default function ListingComposer({ params, listing }) {
  const { t } = useTranslation();
  const composer = useListingComposer(params, listing);
  const { form } = composer;

  return (
    <ComposerScreen
      composer={composer}
      title={listing ? t('listings.compose.editTitle') : t('listings.compose.newTitle')}
      submitLabel={listing ? t('common.saveChanges') : t('listings.compose.post')}
    >
      <ListingTypeFields form={form} />
      <PhotoField control={form.control} />
      <ListingTitleField form={form} />
      <DescriptionField
        control={form.control}
        placeholder={t('listings.compose.descriptionPlaceholder')}
      />
      <LoanField form={form} />
      <ListingOrganizationFields form={form} />
    </ComposerScreen>
  );
}
