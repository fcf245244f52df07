import { useTranslation } from 'react-i18next';
import { QueryState, Screen, ScreenScroll } from '../../components/common';
import { FindDetail } from '../../components/finds';
import { DetailSkeleton } from '../../components/map';
import { useFind } from '../../hooks/useFind';

export default function FindDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, find } = useFind(route.params.findId);

  if (find) {
    return <FindDetail find={find} onRefresh={query.refetch} />;
  }

  const openMap = () =>
    navigation.navigate('Tabs', { screen: 'Community', params: { tab: 'finds' } }, { pop: true });

  return (
    <Screen title={t('finds.detail.title')}>
      <ScreenScroll>
        <QueryState
          query={query}
          skeleton={<DetailSkeleton />}
          gone={{
            illustration: 'hourglass',
            title: t('finds.gone.title'),
            message: t('finds.gone.message'),
            action: { label: t('finds.gone.action'), onPress: openMap },
          }}
        />
      </ScreenScroll>
    </Screen>
  );
}
