import { MAX_DESCRIPTION_LENGTH } from '@stoopside/domain/limits';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useListingComposer } from '../../hooks/useListingComposer';
import { useStyles } from '../../hooks/useStyles';
import { FormTextField, PhotoField, Screen, ScreenScroll } from '../common';
import { Button, Column } from '../ui';
import DraftNotice from './DraftNotice';
import ListingOrganizationFields from './ListingOrganizationFields';
import ListingTitleField from './ListingTitleField';
import ListingTypeFields from './ListingTypeFields';
import LoanField from './LoanField';
import UploadProgress from './UploadProgress';

/** Edits `listing`, or without it composes a new one from the route's `params`. */
export default function ListingComposer({ params, listing }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { form, resourceKey, restoredDraft, discardDraft, submitForm } = useListingComposer(
    params,
    listing,
  );
  const { isSubmitting } = useFormState({ control: form.control });

  function handleSubmit() {
    Keyboard.dismiss();
    submitForm();
  }

  return (
    <Screen
      leading="close"
      title={listing ? t('listings.compose.editTitle') : t('listings.compose.newTitle')}
      footer={
        <>
          <UploadProgress resourceKey={resourceKey} />
          <Button
            label={listing ? t('common.saveChanges') : t('listings.compose.post')}
            isLoading={isSubmitting}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <ScreenScroll>
        <Column gap="lg" style={isSubmitting && styles.disabled}>
          {restoredDraft && <DraftNotice draft={restoredDraft} onDiscard={discardDraft} />}
          <ListingTypeFields form={form} />
          <PhotoField control={form.control} />
          <ListingTitleField form={form} />
          <FormTextField
            control={form.control}
            name="description"
            label={t('listings.compose.description')}
            placeholder={t('listings.compose.descriptionPlaceholder')}
            characterLimit={MAX_DESCRIPTION_LENGTH}
            multiline
            keyboardType="default"
            autoComplete="off"
            autoCapitalize="sentences"
            returnKeyType="default"
          />
          <LoanField form={form} />
          <ListingOrganizationFields form={form} />
        </Column>
      </ScreenScroll>
    </Screen>
  );
}

const createStyles = () => ({ disabled: { opacity: 0.6, pointerEvents: 'none' } });
