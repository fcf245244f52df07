import { organizationFieldsSchema } from '@stoopside/domain/schemas/organizations';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDirectComposer } from '../../hooks/useDirectComposer';
import { PhotoField } from '../common';
import TimeZoneField from '../events/TimeZoneField';
import { CornerPicker } from '../map';
import ComposerScreen from './ComposerScreen';
import DescriptionField from './DescriptionField';
import TitleField from './TitleField';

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
    saveValues: ({ corner, ...values }, logoUrl) =>
      saveOrganization({ ...values, logoUrl, lat: corner?.lat, lng: corner?.lng }),
    ...composerOptions,
  });
  const { control } = composer.form;
  const { field: corner } = useController({ control, name: 'corner' });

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
      <CornerPicker
        label={t('organizations.form.corner')}
        hint={
          corner.value
            ? t('organizations.form.cornerHint')
            : t('organizations.form.cornerOptionalHint')
        }
        pinIcon="account-group"
        hasName={false}
        value={corner.value}
        onChange={corner.onChange}
      />
      <TimeZoneField control={control} />
    </ComposerScreen>
  );
}
