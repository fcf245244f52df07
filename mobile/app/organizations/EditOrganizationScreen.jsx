import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/common';
import { OrganizationForm } from '../../components/organizations';
import {
  useGetOrganizationQuery,
  useUpdateOrganizationMutation,
} from '../../services/api/organizations';

function getFormValues({ id, name, description, timeZone, logoUrl, lat, lng }) {
  const photos = logoUrl ? [{ url: logoUrl }] : [];
  return { id, name, description, timeZone, photos, lat, lng };
}

export default function EditOrganizationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const organizationQuery = useGetOrganizationQuery(route.params.orgId);
  const [updateOrganization] = useUpdateOrganizationMutation();
  const title = t('organizations.form.editTitle');

  return (
    <QueryScreen query={organizationQuery} leading="close" title={title}>
      {(organization) => (
        <OrganizationForm
          title={title}
          submitLabel={t('common.saveChanges')}
          initialValues={getFormValues(organization)}
          draftKey={`organization:${organization.id}`}
          saveOrganization={updateOrganization}
          successMessage={t('organizations.form.updated')}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
