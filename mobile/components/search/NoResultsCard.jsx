import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { useVouchGuard } from '../../hooks/useVouchGuard';
import { StateCard } from '../ui';
import SaveSearchButton from './SaveSearchButton';

export default function NoResultsCard({ queryText, isFiltered, onClearFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardAction = useVouchGuard();
  const { formatDistance } = useFormatters();
  const me = useMe();
  const composeAsk = () => navigation.navigate('ComposeListing', { kind: 'ask', title: queryText });

  if (isFiltered) {
    return (
      <StateCard
        illustration="magnifier"
        title={t('search.empty.filteredTitle', { query: queryText })}
        action={{ label: t('search.empty.clearFilter'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <StateCard
      illustration="magnifier"
      title={t('search.empty.title', { query: queryText })}
      message={t('search.empty.message', { radius: formatDistance(me.browseRadiusM) })}
      action={{ label: t('search.empty.ask'), onPress: guardAction(composeAsk) }}
    >
      <SaveSearchButton queryText={queryText} />
    </StateCard>
  );
}
