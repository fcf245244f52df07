import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NETWORK_ERROR_STATUS } from '../../services/api/errors';
import { RetryNotice, SkeletonRows, StateCard } from '../ui';

/**
 * Renders the loading, error or gone state of an RTK Query result, or else `children(data)`.
 * Cached data is shown when a refetch fails, unless the server now says 404.
 * `gone` overrides the StateCard props of that state. `isSection` makes the error state compact.
 */
export default function QueryState({ query, skeleton, gone, isSection, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData, error, isFetching, refetch } = query;

  if (error?.status === 404) {
    return (
      <StateCard
        illustration="magnifier"
        title={t('common.gone.title')}
        message={t('common.gone.message')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        {...gone}
      />
    );
  }
  if (currentData !== undefined) {
    return children?.(currentData);
  }
  if (error && isSection) {
    return <RetryNotice title={t('common.loadFailed')} onRetry={refetch} />;
  }
  if (error) {
    return (
      <StateCard
        illustration={error.status === NETWORK_ERROR_STATUS ? 'cloud' : 'construction'}
        title={t('common.loadFailed')}
        message={error.message}
        action={{ label: t('common.tryAgain'), isLoading: isFetching, onPress: refetch }}
      />
    );
  }
  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      {skeleton ?? <SkeletonRows />}
    </View>
  );
}
