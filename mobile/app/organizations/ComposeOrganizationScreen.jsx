import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { OrganizationForm } from '../../components/organizations';
import { useCreateOrganizationMutation } from '../../services/api/organizations';

// It has no `lat` or `lng`: they are public, so they must never default to the member's home.
const EMPTY_VALUES = { name: '', description: '', photos: [] };

export default function ComposeOrganizationScreen({ navigation }) {
  const { t } = useTranslation();
  const [{ timeZone }] = useCalendars();
  const [createOrganization] = useCreateOrganizationMutation();

  return (
    <OrganizationForm
      title={t('organizations.form.createTitle')}
      submitLabel={t('organizations.form.submit')}
      initialValues={{ ...EMPTY_VALUES, timeZone: timeZone ?? 'UTC' }}
      draftKey="newOrganization"
      saveOrganization={createOrganization}
      successMessage={t('organizations.form.created')}
      onSaved={({ id }) => navigation.replace('Organization', { orgId: id })}
    />
  );
}
