import { useTranslation } from 'react-i18next';
import { DetailSkeleton, QueryScreen } from '../../components/common';
import { FindDetail } from '../../components/finds';
import { useFind } from '../../hooks/finds/useFind';

export default function FindDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query } = useFind(route.params.findId);

  const openMap = () =>
    navigation.navigate('Tabs', { screen: 'Community', params: { tab: 'finds' } }, { pop: true });

  return (
    <QueryScreen
      query={query}
      title={t('finds.detail.title')}
      skeleton={<DetailSkeleton />}
      gone={{
        illustration: 'hourglass',
        title: t('finds.gone.title'),
        message: t('finds.gone.message'),
        action: { label: t('finds.gone.action'), onPress: openMap },
      }}
    >
      {(find) => <FindDetail find={find} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
