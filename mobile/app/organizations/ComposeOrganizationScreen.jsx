import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { OrganizationForm } from '../../components/organizations';
import { useCreateOrganizationMutation } from '../../services/api/organizations';

// The corner starts empty: it is public, so it must never default to the member's home.
const EMPTY_VALUES = { name: '', description: '', photos: [], corner: null };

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
