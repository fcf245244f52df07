import { useTranslation } from 'react-i18next';
import { Screen, ScreenList } from '../../components/common';
import { OrganizationRow } from '../../components/organizations';
import { Button, StateCard } from '../../components/ui';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import { useListOrganizationsInfiniteQuery } from '../../services/api/organizations';

const renderOrganization = ({ item }) => <OrganizationRow organization={item} showsDescription />;

export default function OrganizationsScreen({ navigation }) {
  const { t } = useTranslation();
  const guardAction = useVouchGuard();
  const organizationsQuery = useListOrganizationsInfiniteQuery();
  const createAction = {
    label: t('organizations.create'),
    onPress: guardAction(() => navigation.navigate('ComposeOrganization')),
  };

  return (
    <Screen
      title={t('organizations.title')}
      subtitle={t('organizations.directory.subtitle')}
      footer={<Button icon="plus" {...createAction} />}
    >
      <ScreenList
        query={organizationsQuery}
        renderItem={renderOrganization}
        empty={
          <StateCard
            illustration="houses"
            title={t('organizations.directory.emptyTitle')}
            message={t('organizations.directory.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
