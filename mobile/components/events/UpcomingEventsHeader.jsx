import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getListItems } from '../../services/api/api';
import { useListMyOrganizationsQuery } from '../../services/api/organizations';
import { ActionSheet } from '../modals';
import { SectionHeader } from '../ui';

/** Offers a steward a new event: for `orgId` if given, else for any of their organizations. */
export default function UpcomingEventsHeader({ orgId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useListMyOrganizationsQuery();
  const [isChoosingHost, setIsChoosingHost] = useState(false);
  const hostActions = getListItems(data)
    .filter(({ id, role }) => role === 'steward' && (!orgId || id === orgId))
    .map(({ id, name }) => ({
      icon: 'account-group-outline',
      label: name,
      onPress: () => navigation.navigate('ComposeEvent', { orgId: id }),
    }));
  const createAction = hostActions.length > 0 && {
    label: t('events.create'),
    icon: 'plus',
    onPress: hostActions.length === 1 ? hostActions[0].onPress : () => setIsChoosingHost(true),
  };

  return (
    <>
      <SectionHeader title={t('events.upcoming')} action={createAction} />
      <ActionSheet
        isOpen={isChoosingHost}
        title={t('events.form.chooseHost')}
        actions={hostActions}
        onClose={() => setIsChoosingHost(false)}
      />
    </>
  );
}
