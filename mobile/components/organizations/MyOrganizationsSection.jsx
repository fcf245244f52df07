import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListMyOrganizationsQuery } from '../../services/api/organizations';
import { CardList, Column, MenuRow, SectionHeader } from '../ui';
import OrganizationRow from './OrganizationRow';

export default function MyOrganizationsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useListMyOrganizationsQuery();
  const openDirectory = () => navigation.navigate('Organizations');

  if (!data) {
    return null;
  }
  const hasOrganizations = data.items.length > 0;
  return (
    <Column gap="md">
      <SectionHeader
        title={t('organizations.mine.title')}
        action={
          hasOrganizations && { label: t('organizations.mine.browse'), onPress: openDirectory }
        }
      />
      {data.items.map((organization) => (
        <OrganizationRow key={organization.id} organization={organization} />
      ))}
      {!hasOrganizations && (
        <CardList>
          <MenuRow
            icon="account-group-outline"
            label={t('organizations.mine.emptyTitle')}
            detail={t('organizations.mine.emptyDetail')}
            onPress={openDirectory}
          />
        </CardList>
      )}
    </Column>
  );
}
