import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../common';
import { Column, EmptySection, SectionHeader, SkeletonRows } from '../ui';
import OrgAskCard from './OrgAskCard';

export default function OrgAsksSection({ organization: { id: orgId, role }, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSteward = role === 'steward';
  const addAction = isSteward && {
    label: t('organizations.add'),
    'aria-label': t('organizations.asks.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ComposeOrgAsk', { orgId }),
  };

  function renderAsks({ items }) {
    if (items.length === 0) {
      const message = isSteward
        ? t('organizations.asks.emptyForSteward')
        : t('organizations.asks.empty');
      return <EmptySection illustration="megaphone" message={message} />;
    }
    return [...items]
      .sort((first, second) => Date.parse(first.weekOf) - Date.parse(second.weekOf))
      .map((orgAsk) => <OrgAskCard key={orgAsk.id} orgAsk={orgAsk} isOnOrgPage />);
  }

  return (
    <Column gap="md">
      <SectionHeader title={t('organizations.asks.title')} action={addAction} />
      <QueryState isSection query={query} skeleton={<SkeletonRows count={1} hasAvatars />}>
        {renderAsks}
      </QueryState>
    </Column>
  );
}
