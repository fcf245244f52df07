import { organizationFieldsSchema } from '@stoopside/domain/schemas/organizations';
import { useTranslation } from 'react-i18next';
import { useDirectComposer } from '../../hooks/forms/useDirectComposer';
import { ComposerScreen, DescriptionField, PhotoField, TimeZoneField, TitleField } from '../forms';
import CoordinatesField from '../map/CoordinatesField';

const organizationFormSchema = organizationFieldsSchema.omit({ timeZone: true }).loose();

/**
 * The screen that creates or edits an organization through the mutation `saveOrganization`.
 * `composerOptions` are those of useDirectComposer.
 */
export default function OrganizationForm({
  title,
  submitLabel,
  saveOrganization,
  ...composerOptions
}) {
  const { t } = useTranslation();
  const composer = useDirectComposer({
    schema: organizationFormSchema,
    saveValues: (values, logoUrl) => saveOrganization({ ...values, logoUrl }),
    ...composerOptions,
  });
  const { control } = composer.form;

  return (
    <ComposerScreen composer={composer} title={title} submitLabel={submitLabel}>
      <PhotoField control={control} label={t('organizations.form.logo')} maxCount={1} />
      <TitleField
        control={control}
        name="name"
        label={t('organizations.form.name')}
        placeholder={t('organizations.form.namePlaceholder')}
        autoCapitalize="words"
      />
      <DescriptionField
        control={control}
        placeholder={t('organizations.form.descriptionPlaceholder')}
      />
      <CoordinatesField
        control={control}
        label={t('organizations.form.corner')}
        hint={t('organizations.form.cornerHint')}
        emptyHint={t('organizations.form.cornerOptionalHint')}
        pinIcon="account-group"
      />
      <TimeZoneField control={control} />
    </ComposerScreen>
  );
}
